import type { ReactNode } from 'react';

import { formatGap } from '@/domain/format/formatTime';

import { AppText } from '../ui/AppText';

type ClipGapBadgeProps = { timeMs: number | null; bestTimeMs: number | null };

export function ClipGapBadge({ timeMs, bestTimeMs }: ClipGapBadgeProps): ReactNode {
  if (timeMs === null || bestTimeMs === null) return null;
  const isBest = timeMs === bestTimeMs;
  return (
    <AppText variant="labelStrong" color={isBest ? 'success' : 'onSurfaceMuted'}>
      {isBest ? 'Best' : formatGap(timeMs - bestTimeMs)}
    </AppText>
  );
}
