export const COLUMN_TYPES = ['text', 'date', 'time'] as const;
export type ColumnType = (typeof COLUMN_TYPES)[number];

export const COLUMN_ROLES = [
  'athlete',
  'event',
  'date',
  'time',
  'rank',
  'gapToPrevious',
  'gapToWinner',
  'lap',
  'lastLap',
  'source',
] as const;
/** The part of a result that a column receives. It survives renaming and moving the column. */
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export type Sheet = {
  id: string;
  name: string;
  createdAt: number;
  updatedAt: number;
  isManualLog: boolean;
  isFirstColumnPinned: boolean;
};

export type SheetSummary = Sheet & { rowCount: number };

export type Column = {
  /** Identifies the column within its sheet. It never changes and is never reused. */
  key: number;
  /** The zero-based display position. */
  index: number;
  title: string;
  type: ColumnType;
  role: ColumnRole | null;
  /** One-based if `role` is "lap", otherwise null. */
  lapNumber: number | null;
  /** In points, at the default text size. */
  width: number;
};

export type ColumnChanges = Partial<Omit<Column, 'key' | 'index'>>;

export type ColumnDefinition = Pick<Column, 'title' | 'type'> & ColumnChanges;

export type SheetRow = {
  /** Identifies the row within its sheet. It never changes and is never reused. */
  key: number;
  /** The zero-based display position. */
  index: number;
  /** The finish marker that the row was saved from. The marker may have been deleted since. */
  markerId: string | null;
};

/** A sheet without its cells. `columns` and `rowKeys` are in display order. */
export type SheetLayout = Sheet & { columns: readonly Column[]; rowKeys: readonly number[] };

/** `row` is a SheetRow key and `col` is a Column key. Neither is a position. */
export type CellAddress = { row: number; col: number };

export type CellContent = {
  /** Empty if the cell holds only a comment. */
  value: string;
  /** The type that `value` was entered as, or null if the cell follows its column's type. */
  type: ColumnType | null;
  comment: string | null;
};

export type Cell = CellAddress & CellContent;

/** An empty `value` clears the cell's value. */
export type CellValueUpdate = CellAddress & { value: string; type?: ColumnType | null };

/** The cells of one row by column key. Blank cells are absent. */
export type RowCells = Record<number, CellContent | undefined>;

/** The cells of a window by row key. Rows without cells in the window are absent. */
export type CellWindow = Record<number, RowCells | undefined>;

export type WindowKeys = { rowKeys: readonly number[]; columnKeys: readonly number[] };

export type SortDirection = 'ascending' | 'descending';
