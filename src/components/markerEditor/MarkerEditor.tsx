import { useIsFocused } from 'expo-router';
import { memo, type ReactNode, useMemo, useState } from 'react';

import { useFramePlayer } from '@/components/player/useFramePlayer';
import { useStaleSheetGuard } from '@/components/sheetPicker/useStaleSheetGuard';
import { getNearestFrameIndex } from '@/domain/timing/frameTable';
import { findStartMarker } from '@/domain/timing/markers';
import { calculateFinishResults, calculateLapResults } from '@/domain/timing/results';
import type { Marker } from '@/domain/timing/types';
import type { FrameTable, Video } from '@/domain/video/types';
import { useTimingActivity } from '@/hooks/useTimingActivity';

import { createMarkerTicks } from './createMarkerTicks';
import { EditorContext, type EditorContextValue } from './EditorContext';
import { EditorLayout } from './EditorLayout';
import { MarkerEditsContext } from './MarkerEditsContext';
import { type MarkerNavigation, MarkerNavigationContext } from './MarkerNavigationContext';
import { MarkerPanel } from './MarkerPanel';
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
  const [editedMarker, setEditedMarker] = useState<Marker | null>(null);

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
      ticks: createMarkerTicks(markers),
      player,
    }),
    [markers, player, video],
  );
  const navigation = useMemo(
    (): MarkerNavigation => ({
      transport: player,
      seekToMarker: ({ timeMs }) =>
        player.seekToFrame(getNearestFrameIndex(player.frameTable, timeMs)),
      openMarkerPanel(marker) {
        player.pause();
        setEditedMarker(marker);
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
      {editedMarker && (
        <Overlay>
          {/* An Overlay renders its children outside this tree. */}
          <EditorContext value={contextValue}>
            <MarkerPanel
              marker={editedMarker}
              edits={edits}
              onClose={() => setEditedMarker(null)}
            />
          </EditorContext>
        </Overlay>
      )}
    </EditorContext>
  );
});
