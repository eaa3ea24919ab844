import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { findFastestClip } from '@/domain/solo/soloClips';
import type { VideoSummary } from '@/domain/video/types';

import { ClipGapBadge } from './ClipGapBadge';
import { AppText } from '../ui/AppText';
import { VideoCard } from '../videos/VideoCard';

function openEditor(video: VideoSummary): void {
  router.navigate(`/video/${video.id}`);
}

export function SoloClipList({ clips }: { clips: VideoSummary[] }): ReactNode {
  if (clips.length === 0) {
    return (
      <AppText color="onSurfaceMuted">
        This session has no clips. Start a new session to record some.
      </AppText>
    );
  }
  const bestTimeMs = findFastestClip(clips)?.winningTimeMs ?? null;
  return clips.map((clip) => (
    <VideoCard
      key={clip.id}
      video={clip}
      badge={<ClipGapBadge timeMs={clip.winningTimeMs} bestTimeMs={bestTimeMs} />}
      onPress={openEditor}
    />
  ));
}
