import { type ReactNode, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createMarkerTicks } from '@/components/markerEditor/createMarkerTicks';
import type { CompareClip } from '@/domain/compare/compareClip';
import type { Pair } from '@/domain/compare/pair';
import { getTimelineTimeMs } from '@/domain/compare/timeline';

import type { LockedTransport } from './LockedTransport';
import { ScrubBar } from '../player/ScrubBar';

type LockedScrubBarProps = {
  clips: Pair<CompareClip>;
  transport: LockedTransport;
  style?: StyleProp<ViewStyle>;
};

/** The shared timeline, with a tick for each marker of both clips. */
export function LockedScrubBar({ clips, transport, style }: LockedScrubBarProps): ReactNode {
  const ticks = useMemo(
    () =>
      transport.timeline.tracks.flatMap((track, index) =>
        createMarkerTicks(clips[index].markers).map(({ timeMs, color }) => ({
          timeMs: getTimelineTimeMs(track, timeMs),
          color,
        })),
      ),
    [clips, transport],
  );
  return <ScrubBar transport={transport} ticks={ticks} style={style} />;
}
