import { formatGap, formatTime } from '@/domain/format/formatTime';
import type { FinishResult, LapResult } from '@/domain/timing/results';
import type { Marker } from '@/domain/timing/types';

/** The first column is the row's main time. */
export type ResultColumn = { title: string; minWidth: number };

export type ResultRowData = {
  marker: Marker;
  /** The rank or the lap number. */
  ordinal: number;
  /** Names the row for a screen reader. */
  title: string;
  isLastLap: boolean;
  /** One per column. */
  values: string[];
};

export const FINISH_COLUMNS: ResultColumn[] = [
  { title: 'Time', minWidth: 72 },
  { title: 'Previous', minWidth: 58 },
  { title: 'Winner', minWidth: 54 },
];

export const LAP_COLUMNS: ResultColumn[] = [
  { title: 'Lap time', minWidth: 72 },
  { title: 'Elapsed', minWidth: 72 },
];

function formatOptionalGap(gapMs: number | null): string {
  return gapMs === null ? '–' : formatGap(gapMs);
}

export function createResultRow(result: FinishResult | LapResult): ResultRowData {
  const { marker, elapsedMs } = result;
  if ('rank' in result) {
    return {
      marker,
      ordinal: result.rank,
      title: `Finish ${result.rank}`,
      isLastLap: false,
      values: [
        formatTime(elapsedMs),
        formatOptionalGap(result.gapToPreviousMs),
        formatOptionalGap(result.gapToWinnerMs),
      ],
    };
  }
  return {
    marker,
    ordinal: result.lapNumber,
    title: result.isLastLap ? 'Last lap' : `Lap ${result.lapNumber}`,
    isLastLap: result.isLastLap,
    values: [formatTime(result.lapTimeMs), formatTime(elapsedMs)],
  };
}
