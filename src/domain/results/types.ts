import type { ColumnRole } from '../sheets/types';

/** One finish of a video, or one stopwatch run. It becomes one row. */
export type Result = {
  /** The ID of the finish marker or of the run. */
  id: string;
  source: 'Video' | 'Manual';
  label: string | null;
  event: string | null;
  /** A local calendar date, as YYYY-MM-DD. */
  date: string;
  timeMs: number;
  /** The duration of each marked lap. The remainder of `timeMs` is the last lap. */
  lapsMs: readonly number[];
  /** The marker that ends each lap of `lapsMs`. */
  lapMarkerIds?: readonly string[];
  rank?: number;
  gapToPreviousMs?: number | null;
  gapToWinnerMs?: number | null;
};

/** A part of a result that fills one cell. `moreLaps` lists the laps that get no column. */
export type ResultField = Exclude<ColumnRole, 'lap'> | `lap${number}` | 'moreLaps';

/** Canonical cell values. A field without a value is absent. */
export type FieldValues = Partial<Record<ResultField, string>>;

/** A number is the key of an existing column. */
export type ColumnTarget = number | 'new' | 'skip';
export type ColumnMapping = Partial<Record<ResultField, ColumnTarget>>;

/** What a result puts in its row. */
export type RowContent = {
  resultId: string;
  label: string | null;
  lapMarkerIds: readonly string[];
  /** By column key. A blank cell is absent. */
  values: Record<number, string | undefined>;
};

/** What was last written to a row. A cell that differs from it has been edited by hand. */
export type SavedRow = RowContent & { row: number };

/** A cell that was edited by hand and would be overwritten, or a row that would be deleted. */
export type EditConflict = { label: string | null } & (
  { kind: 'cell'; columnTitle: string; currentValue: string; newValue: string } | { kind: 'row' }
);

export type ConflictResolution = 'keep' | 'overwrite';

/** A saved row, and the column of its time unless that field was skipped. */
export type ResultLocation = { sheetId: string; row: number; col?: number };

export type WriteSummary = {
  sheetId: string;
  /** The first row that holds a result, or null if none does. */
  location: ResultLocation | null;
  rowCount: number;
  addedRowCount: number;
};

/** If `conflicts` is not empty, nothing was written. */
export type WriteOutcome = {
  conflicts: EditConflict[];
  writtenSheets: (WriteSummary & { sheetName: string })[];
};
