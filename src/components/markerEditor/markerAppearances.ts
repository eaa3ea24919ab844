import type { MarkerKind } from '@/domain/timing/types';
import type { ColorToken } from '@/theme';

import type { IconName } from '../ui/Icon';

type MarkerAppearance = { name: string; icon: IconName; color: ColorToken };

export const MARKER_APPEARANCES: Record<MarkerKind, MarkerAppearance> = {
  start: { name: 'Start', icon: 'flash', color: 'success' },
  lap: { name: 'Lap', icon: 'repeat', color: 'warning' },
  finish: { name: 'Finish', icon: 'flag', color: 'accentText' },
};
