import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import type { FramePlayer } from './FramePlayer';
import { useTransportState } from './useTransportState';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';

const FAILURE_TITLES = {
  missing: 'The video file is missing',
  unplayable: 'This video cannot be played',
};

/** Covers the video while it loads, and explains why if it cannot. */
export function PlayerStatus({ player }: { player: FramePlayer }): ReactNode {
  const status = useTransportState(player, (state) => state.status);
  if (status === 'ready') return null;
  if (status === 'loading') {
    return (
      <ActivityIndicator aria-label="Loading video" color={colors.accent} style={styles.cover} />
    );
  }
  return (
    <View style={styles.cover}>
      {status === 'missing' && (
        <Icon name="videocam-off-outline" size={28} color="onSurfaceMuted" />
      )}
      <AppText role="alert" variant="bodyStrong" style={styles.text}>
        {FAILURE_TITLES[status]}
      </AppText>
      <AppText variant="label" color="onSurfaceMuted" style={styles.text}>
        Its marks and times are still here.
        {status === 'missing' && ' If it is backed up, restore it in Settings.'}
      </AppText>
      {status === 'unplayable' && (
        <Chip label="Try again" icon="refresh" onPress={() => player.open()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.videoBackground,
  },
  text: { textAlign: 'center' },
});
