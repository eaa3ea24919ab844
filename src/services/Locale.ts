import type { DecimalMark } from '@/domain/csv/csvFormat';

export type Locale = {
  /** Reads the phone's current region settings. */
  getDecimalMark(): DecimalMark;
};
