import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { findClipsToCompare, findFastestClip } from '@/domain/solo/soloClips';
import type { SoloSession } from '@/domain/solo/types';
import type { VideoSummary } from '@/domain/video/types';
import { sizes, spacing } from '@/theme';

import { ClipGapBadge } from './ClipGapBadge';
import { SoloCancelNotice } from './SoloCancelNotice';
import { SoloResultSummary } from './SoloResultSummary';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SectionLabel } from '../ui/SectionLabel';
import { VideoCard } from '../videos/VideoCard';

type SoloResultProps = {
  soloSession: SoloSession;
  /** Oldest first. */
  clips: VideoSummary[];
};

function openEditor(video: VideoSummary): void {
  router.navigate(`/video/${video.id}`);
}

function openCompare([firstClip, secondClip]: VideoSummary[]): void {
  router.navigate({
    pathname: '/compare',
    params: { firstVideoId: firstClip.id, secondVideoId: secondClip.id },
  });
}

export function SoloResult({ soloSession, clips }: SoloResultProps): ReactNode {
  const fastestClip = findFastestClip(clips);
  const clipsToCompare = findClipsToCompare(clips);
  return (
    <>
      <ScrollView contentContainerStyle={styles.section}>
        <SoloResultSummary soloSession={soloSession} />
        <SoloCancelNotice soloSession={soloSession} />
        <SectionLabel style={styles.sectionLabel}>Clips</SectionLabel>
        {clips.length === 0 && (
          <AppText color="onSurfaceMuted">
            This session has no clips. Start a new session to record some.
          </AppText>
        )}
        {clips.map((clip) => (
          <VideoCard
            key={clip.id}
            video={clip}
            badge={
              <ClipGapBadge
                timeMs={clip.winningTimeMs}
                bestTimeMs={fastestClip?.winningTimeMs ?? null}
              />
            }
            onPress={openEditor}
          />
        ))}
      </ScrollView>
      <View style={[styles.section, styles.row]}>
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
            onPress={() => openCompare(clipsToCompare)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  sectionLabel: { paddingTop: spacing.sm, paddingBottom: 0 },
  row: { flexDirection: 'row' },
  button: { flex: 1 },
});
