import type { ReactNode } from 'react';

import { FRAME_RATES } from '@/domain/recording/frameRates';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDialogs } from '@/hooks/useDialogs';
import { selectSettings } from '@/store/settings/settingsSlice';
import { updateSettings } from '@/store/settings/settingsThunks';

import { createFrameRateItems } from '../camera/createFrameRateItems';
import { ListRow } from '../ui/ListRow';

export function FrameRateRow(): ReactNode {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const { defaultFrameRate } = useAppSelector(selectSettings);

  function showFrameRates(): void {
    dialogs.showMenu({
      title: 'Default frame rate',
      message:
        'A higher rate gives finer times, but needs more light and storage. A camera without this rate uses its next lower one.',
      items: createFrameRateItems(FRAME_RATES, defaultFrameRate, (frameRate) =>
        dispatch(updateSettings({ defaultFrameRate: frameRate })),
      ),
    });
  }

  return (
    <ListRow
      icon="speedometer-outline"
      title="Default frame rate"
      value={`${defaultFrameRate} fps`}
      testID="default-frame-rate"
      onPress={showFrameRates}
    />
  );
}
