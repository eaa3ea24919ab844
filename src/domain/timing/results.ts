import { compareMarkers, findStartMarker, getSortedMarkers } from './markers';
import type { Marker } from './types';
import { getNameKey } from '../names';

export type FinishResult = {
  marker: Marker;
  /** From 1. Finishes on one frame share a rank, and the following rank is skipped. */
  rank: number;
  elapsedMs: number;
  /** Both gaps are null for the first finish. */
  gapToPreviousMs: number | null;
  gapToWinnerMs: number | null;
};

export type LapResult = {
  /** The marker that ends the lap: a lap marker, or the finish marker if `isLastLap`. */
  marker: Marker;
  /** From 1, per competitor. */
  lapNumber: number;
  lapTimeMs: number;
  elapsedMs: number;
  isLastLap: boolean;
  /** The ID of the finish marker that this lap leads to, if any. */
  finishId: string | null;
};

type Competitor = { laps: Marker[]; finish: Marker | undefined };

/** Converts two file times to real time in whole milliseconds. Negative before the start. */
export function calculateElapsedMs(
  timeMs: number,
  startTimeMs: number,
  slowMotionFactor: number,
): number {
  return Math.round((timeMs - startTimeMs) / slowMotionFactor);
}

/** Returns the finishes in time order. Gaps are differences of the rounded elapsed times. */
export function calculateFinishResults(
  markers: readonly Marker[],
  slowMotionFactor: number,
): FinishResult[] {
  const start = findStartMarker(markers);
  if (!start) return [];

  const results: FinishResult[] = [];
  for (const marker of getSortedMarkers(markers, 'finish')) {
    const elapsedMs = calculateElapsedMs(marker.timeMs, start.timeMs, slowMotionFactor);
    const previous = results.at(-1);
    results.push({
      marker,
      rank: previous?.marker.timeMs === marker.timeMs ? previous.rank : results.length + 1,
      elapsedMs,
      gapToPreviousMs: previous ? elapsedMs - previous.elapsedMs : null,
      gapToWinnerMs: previous ? elapsedMs - results[0].elapsedMs : null,
    });
  }
  return results;
}

function groupLapsByCompetitor(
  markers: readonly Marker[],
  unlabeledLapsFinishId: string | null,
): Competitor[] {
  const finishes = getSortedMarkers(markers, 'finish');
  const unlabeledLapsFinish =
    finishes.length === 1 ? finishes[0] : finishes.find(({ id }) => id === unlabeledLapsFinishId);
  const finishesByNameKey = new Map([['', unlabeledLapsFinish]]);
  for (const finish of finishes) {
    const nameKey = getNameKey(finish.label ?? '');
    if (!finishesByNameKey.has(nameKey)) finishesByNameKey.set(nameKey, finish);
  }

  const competitors = new Map<Marker | string, Competitor>();
  for (const lap of getSortedMarkers(markers, 'lap')) {
    const nameKey = getNameKey(lap.label ?? '');
    const finish = finishesByNameKey.get(nameKey);
    const competitor = competitors.get(finish ?? nameKey) ?? { laps: [], finish };
    competitor.laps.push(lap);
    competitors.set(finish ?? nameKey, competitor);
  }
  return [...competitors.values()];
}

/** Returns the markers that end the competitor's laps. A lap on the finish frame is the last. */
function getLapEndMarkers({ laps, finish }: Competitor): Marker[] {
  if (!finish) return laps;
  const precedingLap = laps.findLast((lap) => lap.timeMs <= finish.timeMs);
  const hasLastLap = precedingLap !== undefined && precedingLap.timeMs < finish.timeMs;
  return hasLastLap ? [...laps, finish].sort(compareMarkers) : laps;
}

/**
 * Returns every lap in time order, with lap times calculated per competitor. Labeled laps lead to
 * the first finish with that label. Unlabeled laps lead to the only finish or, if there are
 * several, to `unlabeledLapsFinishId`.
 */
export function calculateLapResults(
  markers: readonly Marker[],
  slowMotionFactor: number,
  unlabeledLapsFinishId: string | null = null,
): LapResult[] {
  const start = findStartMarker(markers);
  if (!start) return [];

  const results: LapResult[] = [];
  for (const competitor of groupLapsByCompetitor(markers, unlabeledLapsFinishId)) {
    const { finish } = competitor;
    let previousElapsedMs = 0;
    getLapEndMarkers(competitor).forEach((marker, index) => {
      const elapsedMs = calculateElapsedMs(marker.timeMs, start.timeMs, slowMotionFactor);
      results.push({
        marker,
        lapNumber: index + 1,
        lapTimeMs: elapsedMs - previousElapsedMs,
        elapsedMs,
        isLastLap: marker === finish,
        finishId: finish && marker.timeMs <= finish.timeMs ? finish.id : null,
      });
      previousElapsedMs = elapsedMs;
    });
  }
  return results.sort((first, second) => compareMarkers(first.marker, second.marker));
}
