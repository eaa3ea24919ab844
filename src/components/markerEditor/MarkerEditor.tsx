import { useIsFocused } from 'expo-router';
import { memo, type ReactNode, useMemo, useState } from 'react';

import { useFramePlayer } from '@/components/player/useFramePlayer';
import { getNearestFrameIndex } from '@/domain/timing/frameTable';
import { findStartMarker } from '@/domain/timing/markers';
import { calculateFinishResults, calculateLapResults } from '@/domain/timing/results';
import type { Marker } from '@/domain/timing/types';
import type { FrameTable, Video } from '@/domain/video/types';
import { useStaleSheetGuard } from '@/hooks/useStaleSheetGuard';
import { useTimingActivity } from '@/hooks/useTimingActivity';

import { EditorContext, type EditorContextValue } from './EditorContext';
import { EditorLayout } from './EditorLayout';
import { MARKER_APPEARANCES } from './markerAppearances';
import { MarkerEditsContext } from './MarkerEditsContext';
import { type MarkerNavigation, MarkerNavigationContext } from './MarkerNavigationContext';
import { MarkerSheet } from './MarkerSheet';
import { useMarkerEdits } from './useMarkerEdits';
import { SheetPickerProvider } from '../sheetPicker/SheetPickerProvider';
import { Overlay } from '../ui/Overlay';

type MarkerEditorProps = {
  video: Video;
  frameTable: FrameTable;
  markers: readonly Marker[];
  /** The marker to open on. Without it, the editor opens on the start. */
  initialMarkerId: string | undefined;
  /** True if Compare opened the editor because the video has no start. */
  isStartRequested: boolean;
};

export const MarkerEditor = memo(function MarkerEditor({
  video,
  frameTable,
  markers,
  initialMarkerId,
  isStartRequested,
}: MarkerEditorProps): ReactNode {
  const [focusedMarkerId, setFocusedMarkerId] = useState(initialMarkerId);
  const [sheetMarker, setSheetMarker] = useState<Marker | null>(null);

  const initialMarker =
    markers.find(({ id }) => id === initialMarkerId) ?? findStartMarker(markers);
  const initialFrameIndex = getNearestFrameIndex(frameTable, initialMarker?.timeMs ?? 0);
  const isFocused = useIsFocused();
  const player = useFramePlayer({ path: video.localUri, frameTable, initialFrameIndex }, isFocused);
  const edits = useMarkerEdits(video.id, player, setFocusedMarkerId);

  useTimingActivity();
  useStaleSheetGuard(video.id);

  const contextValue = useMemo(
    (): EditorContextValue => ({
      video,
      markers,
      start: findStartMarker(markers),
      finishResults: calculateFinishResults(markers, video.slowMotionFactor),
      lapResults: calculateLapResults(markers, video.slowMotionFactor),
      ticks: markers.map(({ timeMs, kind }) => ({ timeMs, color: MARKER_APPEARANCES[kind].color })),
      player,
    }),
    [markers, player, video],
  );
  const navigation = useMemo(
    (): MarkerNavigation => ({
      transport: player,
      seekToMarker: ({ timeMs }) =>
        player.seekToFrame(getNearestFrameIndex(player.frameTable, timeMs)),
      openMarkerSheet(marker) {
        player.pause();
        setSheetMarker(marker);
      },
    }),
    [player],
  );

  return (
    <EditorContext value={contextValue}>
      <SheetPickerProvider videoId={video.id}>
        <MarkerNavigationContext value={navigation}>
          <MarkerEditsContext value={{ edits, focusedMarkerId }}>
            <EditorLayout isStartRequested={isStartRequested} />
          </MarkerEditsContext>
        </MarkerNavigationContext>
      </SheetPickerProvider>
      {sheetMarker && (
        <Overlay>
          {/* An Overlay renders its children outside this tree. */}
          <EditorContext value={contextValue}>
            <MarkerSheet marker={sheetMarker} edits={edits} onClose={() => setSheetMarker(null)} />
          </EditorContext>
        </Overlay>
      )}
    </EditorContext>
  );
});
