import { useState } from 'react';

import { findUserMessage } from '@/domain/errors';
import { getMarkerTimeMs } from '@/domain/timing/frameTable';
import { START_REQUIRED_MESSAGE } from '@/domain/timing/markers';
import type { Marker, MarkerChange, MarkerKind } from '@/domain/timing/types';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { markersApi } from '@/store/markers/markersApi';
import { hideToast, showToast } from '@/store/toastSlice';

import { MARKER_APPEARANCES } from './markerAppearances';
import type { Transport } from '../player/Transport';

export type MarkerEdits = {
  /** Pauses, and marks the current frame. Resolves to false if the marker was not saved. */
  addMarker(kind: MarkerKind): Promise<boolean>;
  moveMarkerToCurrentFrame(marker: Marker): Promise<void>;
  /** Resolves to false if the label could not be saved. */
  renameMarker(marker: Marker, label: string): Promise<boolean>;
  deleteMarker(marker: Marker): Promise<void>;
  canUndo: boolean;
  undoLastChange(): Promise<void>;
};

function describeChange({ before, after }: MarkerChange): string {
  if (before && after) {
    const verb = before.timeMs === after.timeMs ? 'renamed' : 'moved';
    return `${MARKER_APPEARANCES[after.kind].name} ${verb}`;
  }
  if (before) return `${MARKER_APPEARANCES[before.kind].name} deleted`;
  return 'Mark restored';
}

/** Edits the video's markers at the transport's frame, with an undo history while mounted. */
export function useMarkerEdits(
  videoId: string,
  transport: Transport,
  onMarkerAdded: (markerId: string) => void,
): MarkerEdits {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [undoStack, setUndoStack] = useState<MarkerChange[]>([]);
  const { endpoints } = markersApi;

  function pauseAndGetTimeMs(): number {
    transport.pause();
    return getMarkerTimeMs(transport.frameTable, transport.getState().frameIndex);
  }

  function recordChange(change: MarkerChange): void {
    setUndoStack((changes) => [...changes, change]);
    // A visible Undo or Redo belongs to an earlier change, which is no longer safe to revert.
    dispatch(hideToast());
  }

  function recordChangeWithToast(change: MarkerChange): void {
    recordChange(change);
    const action = { label: 'Undo', onPress: () => undoChange(change) };
    dispatch(showToast({ message: describeChange(change), action }));
  }

  async function revertChange(change: MarkerChange): Promise<MarkerChange | undefined> {
    const { data } = await dispatch(endpoints.revertMarkerChange.initiate({ videoId, change }));
    return data;
  }

  async function redoChange(reversal: MarkerChange): Promise<void> {
    const change = await revertChange(reversal);
    if (change) recordChange(change);
  }

  const [undoChange] = useExclusiveAction(async (change: MarkerChange | undefined) => {
    const reversal = change && (await revertChange(change));
    if (!reversal) return;
    setUndoStack((changes) => changes.filter((otherChange) => otherChange !== change));
    const action = { label: 'Redo', onPress: () => redoChange(reversal) };
    dispatch(showToast({ message: describeChange(reversal), action }));
  });

  async function addMarker(kind: MarkerKind): Promise<boolean> {
    const fields = { videoId, kind, timeMs: pauseAndGetTimeMs() };
    const { data: change, error } = await dispatch(endpoints.addMarker.initiate(fields));
    haptics.playFeedback(change ? 'impact' : 'error');

    if (findUserMessage(error) === START_REQUIRED_MESSAGE) {
      const message = `${START_REQUIRED_MESSAGE}. Go to the frame where the race begins.`;
      const action = { label: 'Start here', onPress: () => addMarker('start') };
      dispatch(showToast({ message, action }));
    }
    if (!change?.after) return false;

    if (!change.before) {
      recordChange(change);
      onMarkerAdded(change.after.id);
    } else if (change.before.timeMs !== change.after.timeMs) {
      recordChangeWithToast(change);
    }
    return true;
  }

  return {
    addMarker,
    async moveMarkerToCurrentFrame({ id: markerId }) {
      const update = { videoId, markerId, changes: { timeMs: pauseAndGetTimeMs() } };
      const { data: change } = await dispatch(endpoints.updateMarker.initiate(update));
      if (change) recordChangeWithToast(change);
    },
    async renameMarker({ id: markerId }, label) {
      const update = { videoId, markerId, changes: { label } };
      const { data: change } = await dispatch(endpoints.updateMarker.initiate(update));
      if (change) recordChange(change);
      return change !== undefined;
    },
    async deleteMarker({ id: markerId }) {
      const { data: change } = await dispatch(
        endpoints.deleteMarker.initiate({ videoId, markerId }),
      );
      if (change) recordChangeWithToast(change);
    },
    canUndo: undoStack.length > 0,
    undoLastChange: () => undoChange(undoStack.at(-1)),
  };
}
