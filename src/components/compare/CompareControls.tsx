import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { LockButton } from './LockButton';
import { LockedScrubBar } from './LockedScrubBar';
import { OffsetReadout } from './OffsetReadout';
import type { Comparison } from './useComparison';
import { JogControls } from '../player/JogControls';
import { PlayButton } from '../player/PlayButton';
import { FULL_WIDTH_SCRUB_BAR_STYLE } from '../player/ScrubBar';
import { SpeedButton } from '../player/SpeedButton';

export function PortraitControls({ comparison }: { comparison: Comparison }): ReactNode {
  const transport = comparison.lock?.transport;
  return (
    <View style={styles.portrait}>
      <View style={styles.row}>
        <OffsetReadout comparison={comparison} />
        <LockButton comparison={comparison} />
        {transport && <SpeedButton transport={transport} />}
        {transport && <PlayButton transport={transport} />}
      </View>
      {transport && (
        <LockedScrubBar
          clips={comparison.clips}
          transport={transport}
          style={FULL_WIDTH_SCRUB_BAR_STYLE}
        />
      )}
      {transport && <JogControls transport={transport} />}
    </View>
  );
}

/** In landscape, the offset and the lock are in the header. */
export function LandscapeControls({ comparison }: { comparison: Comparison }): ReactNode {
  const transport = comparison.lock?.transport;
  if (!transport) return null;
  return (
    <View style={[styles.row, styles.landscape]}>
      <PlayButton transport={transport} />
      <LockedScrubBar clips={comparison.clips} transport={transport} style={styles.scrubBar} />
      <SpeedButton transport={transport} />
      <View style={styles.jogControls}>
        <JogControls transport={transport} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
  landscape: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scrubBar: { flex: 1 },
  jogControls: { width: '42%' },
});
