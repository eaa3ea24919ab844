import { useDialogs } from './useDialogs';
import { useExclusiveAction } from './useExclusiveAction';

/** Returns a function that calls `onClose`, but first asks if that would discard typed text. */
export function useConfirmedClose(hasChanges: boolean, onClose: () => void): () => Promise<void> {
  const { showConfirmation } = useDialogs();
  const [requestClose] = useExclusiveAction(async () => {
    const canClose =
      !hasChanges ||
      (await showConfirmation({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  });
  return requestClose;
}
