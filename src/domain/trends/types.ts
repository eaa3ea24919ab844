export const TIME_SOURCES = ['video', 'manual', 'other'] as const;
/** `other` is a time whose row does not say how it was taken. */
export type TimeSource = (typeof TIME_SOURCES)[number];

export type TrendField = 'athlete' | 'event' | 'date' | 'source';

/** The keys of the columns that form each field. An event can be "Distance" plus "Stroke". */
export type FieldColumns = Record<TrendField, readonly number[]>;

/** The stored text of a row that has a value in the time column. */
export type TrendRow = Record<TrendField | 'time', string> & {
  /** The row's key. */
  row: number;
  /** The source that the row's link to a marker or a stopwatch run implies. */
  linkedSource: TimeSource;
};

export type TrendPoint = {
  /** The row's key. */
  row: number;
  timeMs: number;
  /** YYYY-MM-DD. */
  date: string | null;
  /** Every point of an athlete has the same spelling. Empty if the row names none. */
  athlete: string;
  /** Every point of an event has the same spelling. Empty if the row names none. */
  event: string;
  source: TimeSource;
};
