import type { ColumnOverrides, Trend } from '@/database/trends/trendQueries';
import type { Column } from '@/domain/sheets/types';
import type { TrendField } from '@/domain/trends/types';

import type { Choice, ChoiceList } from './ChoicePanel';

/** Returns one list of columns for the time and for each field that the user can reassign. */
export function createColumnChoices(
  { columns, timeColumns, timeColumn, fields }: Trend,
  overrides: ColumnOverrides,
  onChange: (overrides: ColumnOverrides) => void,
): ChoiceList[] {
  function createFieldChoices(field: TrendField, candidates: readonly Column[]): Choice[] {
    const selectKeys = (keys: number[]): void =>
      onChange({ ...overrides, fields: { ...overrides.fields, [field]: keys } });
    return [
      { label: 'None', isSelected: fields[field].length === 0, onSelect: () => selectKeys([]) },
      ...candidates.map(({ key, title }) => ({
        label: title,
        isSelected: fields[field].includes(key),
        onSelect: () => selectKeys([key]),
      })),
    ];
  }

  const textColumns = columns.filter(({ type }) => type === 'text');
  const dateColumns = columns.filter(({ type }) => type === 'date');
  return [
    {
      title: 'Time column',
      choices: timeColumns.map(({ key, title }) => ({
        label: title,
        isSelected: key === timeColumn?.key,
        onSelect: () => onChange({ ...overrides, timeColumnKey: key }),
      })),
    },
    { title: 'Athlete column', choices: createFieldChoices('athlete', textColumns) },
    { title: 'Event column', choices: createFieldChoices('event', textColumns) },
    { title: 'Date column', choices: createFieldChoices('date', [...dateColumns, ...textColumns]) },
  ];
}
