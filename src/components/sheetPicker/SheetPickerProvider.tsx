import { createContext, type ReactNode, use, useCallback, useState } from 'react';

import { useGetSaveStatusQuery } from '@/store/results/resultsApi';

import { SheetPicker } from './SheetPicker';
import type { SheetPickerInput } from './useSheetPickerForm';
import { Overlay } from '../ui/Overlay';

type PickerOptions = Pick<SheetPickerInput, 'initialSheetId'>;
type OpenPicker = (options?: PickerOptions) => void;
type SheetPickerProviderProps = { videoId: string; children: ReactNode };

const OpenPickerContext = createContext<OpenPicker | null>(null);

/** Holds the Sheet Picker above the editor's layout, so that a rotation keeps its input. */
export function SheetPickerProvider({ videoId, children }: SheetPickerProviderProps): ReactNode {
  const { currentData: saveStatus } = useGetSaveStatusQuery(videoId);
  const [options, setOptions] = useState<PickerOptions | null>(null);
  const openPicker = useCallback<OpenPicker>((nextOptions = {}) => setOptions(nextOptions), []);

  return (
    <OpenPickerContext value={openPicker}>
      {children}
      {options && saveStatus && (
        <Overlay>
          <SheetPicker
            {...options}
            videoId={videoId}
            saveStatus={saveStatus}
            onClose={() => setOptions(null)}
          />
        </Overlay>
      )}
    </OpenPickerContext>
  );
}

export function useOpenSheetPicker(): OpenPicker {
  const openPicker = use(OpenPickerContext);
  if (!openPicker) throw new Error('useOpenSheetPicker requires a SheetPickerProvider');
  return openPicker;
}
