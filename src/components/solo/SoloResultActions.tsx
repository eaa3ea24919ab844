import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findClipsToCompare } from '@/domain/solo/soloClips';
import type { VideoSummary } from '@/domain/video/types';
import { sizes, spacing } from '@/theme';

import { Button } from '../ui/Button';

/** A session of two clips leaves nothing to choose, so it skips the picker. */
function openCompare([firstClip, secondClip]: VideoSummary[], clipCount: number): void {
  router.navigate({
    pathname: clipCount === 2 ? '/compare/play' : '/compare',
    params: { firstVideoId: firstClip.id, secondVideoId: secondClip.id },
  });
}

export function SoloResultActions({ clips }: { clips: VideoSummary[] }): ReactNode {
  const clipsToCompare = findClipsToCompare(clips);
  return (
    <View style={styles.row}>
      <Button
        label="New session"
        variant={clipsToCompare ? 'secondary' : 'primary'}
        testID="new-session"
        style={styles.button}
        onPress={() => router.replace('/solo')}
      />
      {clipsToCompare && (
        <Button
          label="Compare"
          icon="git-compare-outline"
          testID="compare-clips"
          style={styles.button}
          onPress={() => openCompare(clipsToCompare, clips.length)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  button: { flex: 1 },
});
