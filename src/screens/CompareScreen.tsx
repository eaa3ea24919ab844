import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CompareView } from '@/components/compare/CompareView';
import { UnavailableClipState } from '@/components/compare/UnavailableClipState';
import { useCompareClip } from '@/components/compare/useCompareClip';
import { PremiumGate } from '@/components/premium/PremiumGate';
import type { CompareClip } from '@/domain/compare/compareClip';

type RouteParams = { firstVideoId?: string; secondVideoId?: string };

/** The editor can change a start or a factor while this screen is mounted beneath it. */
function getAlignmentKey({ video, startFrameIndex }: CompareClip): string {
  return `${video.id}/${startFrameIndex}/${video.slowMotionFactor}`;
}

export function CompareScreen(): ReactNode {
  const { firstVideoId = '', secondVideoId = '' } = useLocalSearchParams<RouteParams>();
  const first = useCompareClip(firstVideoId);
  const second = useCompareClip(secondVideoId);

  function renderContent(): ReactNode {
    if (first.status !== 'ready') return <UnavailableClipState clip={first} />;
    if (second.status !== 'ready') return <UnavailableClipState clip={second} />;
    const clips = [first.clip, second.clip] as const;
    return <CompareView key={clips.map(getAlignmentKey).join()} clips={clips} />;
  }

  return <PremiumGate feature="compare">{renderContent()}</PremiumGate>;
}
