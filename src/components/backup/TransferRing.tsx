import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectTransferFraction } from '@/store/backup/backupSlice';

import { AppText } from '../ui/AppText';
import { ProgressRing } from '../ui/ProgressRing';

type TransferRingProps = {
  videoId: string;
  /** The accessibility label. */
  label: string;
};

/** The progress of one clip's upload or download. */
export function TransferRing({ videoId, label }: TransferRingProps): ReactNode {
  const fraction = useAppSelector((state) => selectTransferFraction(state, videoId) ?? 0);
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}
    >
      <AppText variant="captionStrong" color="accentText" style={styles.percent}>
        {percent}%
      </AppText>
      <ProgressRing size={18} strokeWidth={2.5} progress={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, pointerEvents: 'none' },
  percent: { fontVariant: ['tabular-nums'] },
});
