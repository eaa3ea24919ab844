import type { ColumnType } from '@/domain/sheets/types';

import type { IconName } from '../ui/Icon';

export const COLUMN_TYPE_LABELS: Record<ColumnType, string> = {
  text: 'Text',
  date: 'Date',
  time: 'Time',
};

export const COLUMN_TYPE_ICONS: Record<ColumnType, IconName> = {
  text: 'text-outline',
  date: 'calendar-outline',
  time: 'stopwatch-outline',
};
