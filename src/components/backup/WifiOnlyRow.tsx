import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/settings/settingsSlice';
import { updateSettings } from '@/store/settings/settingsThunks';

import { SwitchRow } from '../ui/SwitchRow';

export function WifiOnlyRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { isBackupWifiOnly } = useAppSelector(selectSettings);
  return (
    <SwitchRow
      icon="wifi"
      title="Wi-Fi only"
      testID="backup-wifi-only"
      isOn={isBackupWifiOnly}
      onChange={(isOn) => dispatch(updateSettings({ isBackupWifiOnly: isOn }))}
    />
  );
}
