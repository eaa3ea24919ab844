import type { Result } from './types';
import { groupBy } from '../groupBy';
import { getSortedMarkers } from '../timing/markers';
import { calculateFinishResults, calculateLapResults, type LapResult } from '../timing/results';
import type { Marker } from '../timing/types';

/** The `lapOwnerId` that leaves unlabeled laps out of every row. */
export const NO_LAP_OWNER = 'none';

/** What a video's rows hold besides its markers. */
export type VideoResultDetails = {
  /** The clip's local date, fixed when it is recorded or else at its first save to a sheet. */
  date: string;
  event: string | null;
  /** The finish marker that unlabeled laps lead to, NO_LAP_OWNER, or null if not chosen. */
  lapOwnerId: string | null;
};

export type VideoResultSource = VideoResultDetails & {
  markers: readonly Marker[];
  slowMotionFactor: number;
};

function hasUnlabeledLaps(markers: readonly Marker[]): boolean {
  return markers.some(({ kind, label }) => kind === 'lap' && label === null);
}

/** Returns true if unlabeled laps could lead to any of several finishes. */
export function hasAmbiguousLaps(markers: readonly Marker[]): boolean {
  return hasUnlabeledLaps(markers) && getSortedMarkers(markers, 'finish').length > 1;
}

/** Returns true if the user has to choose a `lapOwnerId` before laps can be saved. */
export function requiresLapOwner({ markers, lapOwnerId }: VideoResultSource): boolean {
  const isChosen =
    lapOwnerId === NO_LAP_OWNER ||
    markers.some(({ id, kind }) => id === lapOwnerId && kind === 'finish');
  return !isChosen && hasAmbiguousLaps(markers);
}

/** Returns the `lapOwnerId` to store. An only finish keeps its laps when another is added. */
export function getEffectiveLapOwnerId({ markers, lapOwnerId }: VideoResultSource): string | null {
  const finishes = getSortedMarkers(markers, 'finish');
  return finishes.length === 1 && hasUnlabeledLaps(markers) ? finishes[0].id : lapOwnerId;
}

function listMarkedLaps({ markers, slowMotionFactor, lapOwnerId }: VideoResultSource): LapResult[] {
  return calculateLapResults(markers, slowMotionFactor, lapOwnerId).filter((lap) => !lap.isLastLap);
}

/** Counts the laps that lead to no finish, apart from those whose owner is the user's choice. */
export function countUnassignedLaps(source: VideoResultSource): number {
  const ignoresUnlabeled = source.lapOwnerId === NO_LAP_OWNER || requiresLapOwner(source);
  return listMarkedLaps(source).filter(
    ({ finishId, marker }) => finishId === null && (marker.label !== null || !ignoresUnlabeled),
  ).length;
}

/** Returns one result per finish, in time order. */
export function createVideoResults(source: VideoResultSource): Result[] {
  const lapsByFinishId = groupBy(listMarkedLaps(source), (lap) => lap.finishId);

  return calculateFinishResults(source.markers, source.slowMotionFactor).map((finish) => {
    const laps = lapsByFinishId.get(finish.marker.id) ?? [];
    return {
      id: finish.marker.id,
      source: 'Video',
      label: finish.marker.label,
      event: source.event,
      date: source.date,
      timeMs: finish.elapsedMs,
      lapsMs: laps.map((lap) => lap.lapTimeMs),
      lapMarkerIds: laps.map((lap) => lap.marker.id),
      rank: finish.rank,
      gapToPreviousMs: finish.gapToPreviousMs,
      gapToWinnerMs: finish.gapToWinnerMs,
    };
  });
}
