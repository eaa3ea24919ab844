import type { CompareClip } from './compareClip';
import { mapPair, type Pair } from './pair';
import { getNameKey } from '../names';
import { calculateFinishResults, calculateLapResults } from '../timing/results';

type Attempt = { label: string | null; lapTimesMs: number[]; finishTimeMs: number | null };

export type SplitComparison = {
  /** Null for the finish. */
  lapNumber: number | null;
  timesMs: Pair<number | null>;
  /** B minus A, or null if either clip lacks the time. */
  differenceMs: number | null;
};

export type AttemptComparison = { labels: Pair<string | null>; splits: SplitComparison[] };

/** Returns one attempt per finish, in finish order, then one per label whose laps have no finish. */
function listAttempts({ markers, video }: CompareClip): Attempt[] {
  const attemptsByKey = new Map<string, Attempt>();
  for (const { marker, elapsedMs } of calculateFinishResults(markers, video.slowMotionFactor)) {
    attemptsByKey.set(marker.id, { label: marker.label, lapTimesMs: [], finishTimeMs: elapsedMs });
  }
  for (const { marker, finishId, lapTimeMs } of calculateLapResults(
    markers,
    video.slowMotionFactor,
  )) {
    const key = finishId ?? getNameKey(marker.label ?? '');
    const attempt = attemptsByKey.get(key) ?? {
      label: marker.label,
      lapTimesMs: [],
      finishTimeMs: null,
    };
    attempt.lapTimesMs.push(lapTimeMs);
    attemptsByKey.set(key, attempt);
  }
  return [...attemptsByKey.values()];
}

/** Pairs attempts with equal labels, and the remaining ones in order. */
function pairAttempts([firstAttempts, secondAttempts]: Pair<Attempt[]>): Pair<
  Attempt | undefined
>[] {
  const unpairedAttempts = [...secondAttempts];
  const labelMatches = firstAttempts.map(({ label }) => {
    const index = unpairedAttempts.findIndex(
      (other) => label !== null && getNameKey(other.label ?? '') === getNameKey(label),
    );
    return index === -1 ? undefined : unpairedAttempts.splice(index, 1)[0];
  });
  const pairs = firstAttempts.map(
    (attempt, index) => [attempt, labelMatches[index] ?? unpairedAttempts.shift()] as const,
  );
  return [...pairs, ...unpairedAttempts.map((attempt) => [undefined, attempt] as const)];
}

function compareTimes(lapNumber: number | null, timesMs: Pair<number | null>): SplitComparison {
  const [firstMs, secondMs] = timesMs;
  return {
    lapNumber,
    timesMs,
    differenceMs: firstMs === null || secondMs === null ? null : secondMs - firstMs,
  };
}

function compareAttempts(attempts: Pair<Attempt | undefined>): AttemptComparison {
  const lapCount = Math.max(...attempts.map((attempt) => attempt?.lapTimesMs.length ?? 0));
  const splits = Array.from({ length: lapCount }, (_value, index) =>
    compareTimes(
      index + 1,
      mapPair(attempts, (attempt) => attempt?.lapTimesMs[index] ?? null),
    ),
  );
  const finishTimesMs = mapPair(attempts, (attempt) => attempt?.finishTimeMs ?? null);
  if (finishTimesMs.some((timeMs) => timeMs !== null))
    splits.push(compareTimes(null, finishTimesMs));
  return { labels: mapPair(attempts, (attempt) => attempt?.label ?? null), splits };
}

/** Compares the lap times and finish times of two clips, competitor by competitor. */
export function compareSplits(clips: Pair<CompareClip>): AttemptComparison[] {
  return pairAttempts(mapPair(clips, listAttempts)).map(compareAttempts);
}
