import { showErrorToast, showToast } from '@/store/toastSlice';

import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Returns a function that copies `text` and shows a toast that refers to it as `name`. */
export function useCopyText(): (name: string, text: string) => Promise<void> {
  const { clipboard } = useServices();
  const dispatch = useAppDispatch();
  return async (name, text) => {
    try {
      await clipboard.copyText(text);
      dispatch(showToast({ kind: 'success', message: `${name} copied` }));
    } catch (error) {
      dispatch(showErrorToast(error, `${name} could not be copied.`));
    }
  };
}
