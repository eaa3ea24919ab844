import dayjs from 'dayjs';

import type { Session } from '@/database/Database';
import { saveVideoResults } from '@/database/results/saveVideoResults';
import { writeResultRows } from '@/database/results/writeResultRows';
import { writeCellComment } from '@/database/sheets/cellRepository';
import { createSheet, findManualLog } from '@/database/sheets/sheetRepository';
import { listVideoSummaries } from '@/database/videoRepository';
import { formatIsoDate } from '@/domain/format/formatDate';
import type { Result } from '@/domain/results/types';
import { NO_LAP_OWNER } from '@/domain/results/videoResults';
import { sumDurations } from '@/domain/stopwatch/laps';
import { MANUAL_LOG_NAME } from '@/domain/stopwatch/stopwatchState';
import type { Services } from '@/services/Services';
import { databaseApi } from '@/store/databaseApi';
import type { AppThunk } from '@/store/types';

type SampleRow = Pick<Result, 'label' | 'timeMs'> &
  Partial<Pick<Result, 'source' | 'lapsMs'>> & { ageInDays: number; comment?: string };

type SampleSheet = {
  name: string;
  /** Sample videos whose title starts with the event name are saved after `rows`. */
  event: string;
  rows: SampleRow[];
};

const ATHLETES = ['Maya', 'Jonas', 'Priya'];

const SEASON_ROWS: SampleRow[] = [
  { ageInDays: 35, label: 'Maya', timeMs: 12_710 },
  { ageInDays: 35, label: 'Jonas', timeMs: 13_180, comment: 'Slipped in the blocks' },
  { ageInDays: 35, label: 'Priya', timeMs: 13_300, source: 'Manual' },
  { ageInDays: 28, label: 'Maya', timeMs: 12_620 },
  { ageInDays: 28, label: 'Jonas', timeMs: 13_040 },
  { ageInDays: 28, label: 'Priya', timeMs: 13_260, source: 'Manual' },
  { ageInDays: 21, label: 'Maya', timeMs: 12_660, comment: 'Headwind, wet track' },
  { ageInDays: 21, label: 'Jonas', timeMs: 12_980 },
  { ageInDays: 7, label: 'Maya', timeMs: 12_480 },
  { ageInDays: 7, label: 'Priya', timeMs: 13_100 },
];

/** Creates a row per athlete and week. Times improve over the weeks, with repeatable noise. */
function createWeeklyRows(
  weekCount: number,
  baseLapsMs: number[],
  source: Result['source'],
): SampleRow[] {
  return Array.from({ length: weekCount * ATHLETES.length }, (_, rowIndex) => {
    const weekIndex = Math.floor(rowIndex / ATHLETES.length);
    const athleteIndex = rowIndex % ATHLETES.length;
    const factor = 1 + athleteIndex * 0.035 - weekIndex * 0.005;
    const lapsMs = baseLapsMs.map((lapMs, lapIndex) =>
      Math.round(lapMs * (factor + 0.008 * Math.sin(rowIndex * 7 + lapIndex))),
    );
    return {
      ageInDays: (weekCount - weekIndex) * 7,
      label: ATHLETES[athleteIndex],
      source,
      timeMs: sumDurations(lapsMs),
      lapsMs: lapsMs.slice(0, -1),
    };
  });
}

const SAMPLE_SHEETS: SampleSheet[] = [
  {
    name: MANUAL_LOG_NAME,
    event: '1600 m',
    rows: createWeeklyRows(6, [68_400, 71_300, 73_000, 70_100], 'Manual'),
  },
  { name: '400 m repeats', event: '400 m', rows: createWeeklyRows(12, [29_500, 32_800], 'Manual') },
  { name: '30 m starts', event: '30 m', rows: createWeeklyRows(10, [4650], 'Video') },
  { name: '100 m season', event: '100 m', rows: SEASON_ROWS },
];

async function addSampleSheet(
  session: Session,
  { clock, crypto }: Services,
  { name, event, rows }: SampleSheet,
): Promise<void> {
  const nowMs = clock.getWallTimeMs();
  const isManualLog = name === MANUAL_LOG_NAME;
  const { id: sheetId } =
    (isManualLog && (await findManualLog(session))) ||
    (await createSheet(session, {
      id: crypto.createUuid(),
      name,
      nowMs,
      isManualLog,
      columns: [],
    }));

  for (const { ageInDays, comment, source = 'Video', lapsMs = [], ...fields } of rows) {
    const id = crypto.createUuid();
    const savedAtMs = dayjs(nowMs).subtract(ageInDays, 'day').valueOf();
    const results = [{ ...fields, id, source, event, lapsMs, date: formatIsoDate(savedAtMs) }];
    const request = { sheetId, sourceId: id, results, mapping: {}, mode: 'save' } as const;
    const { location } = (await writeResultRows(session, request, { nowMs: savedAtMs })).summary;
    if (comment && location?.col) {
      await writeCellComment(session, sheetId, { row: location.row, col: location.col, comment });
    }
  }

  for (const video of (await listVideoSummaries(session)).reverse()) {
    if (!video.title.startsWith(event) || video.winningTimeMs === null) continue;
    const save = { videoId: video.id, sheetId, event, lapOwnerId: NO_LAP_OWNER, mapping: {} };
    await saveVideoResults(session, save, video.createdAt);
  }
}

export function loadSampleSheets(): AppThunk {
  return async (dispatch, _getState, { database, services }) => {
    await database.write(async (session) => {
      for (const sheet of SAMPLE_SHEETS) await addSampleSheet(session, services, sheet);
    });
    dispatch(databaseApi.util.invalidateTags(['SheetList', 'Sheet', 'Cells']));
  };
}
