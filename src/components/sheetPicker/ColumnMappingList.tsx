import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createFieldColumn, findLapNumber, listFields } from '@/domain/results/fields';
import { canSkipField } from '@/domain/results/mapping';
import type { ColumnMapping, FieldValues, ResultField } from '@/domain/results/types';
import type { Column } from '@/domain/sheets/types';
import { colors, spacing } from '@/theme';

import { useColumnTargetMenu } from './useColumnTargetMenu';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';

/** Later laps go to their numbered columns without being listed. */
const MAX_LISTED_LAP_COUNT = 8;

type ColumnMappingListProps = {
  rows: readonly FieldValues[];
  /** Undefined while loading. */
  columns: readonly Column[] | undefined;
  mapping: ColumnMapping;
  onChange(changes: ColumnMapping): void;
};

function getFieldLabel(field: ResultField): string {
  return field === 'lap1' ? 'Laps' : createFieldColumn(field).title;
}

/** Lists each field of `rows` with an example value and the column that it will be saved to. */
export function ColumnMappingList({
  rows,
  columns,
  mapping,
  onChange,
}: ColumnMappingListProps): ReactNode {
  const showTargetMenu = useColumnTargetMenu();
  const listedLapCount = mapping.lap1 === 'skip' ? 1 : MAX_LISTED_LAP_COUNT;
  const fields = listFields(rows).filter((field) => (findLapNumber(field) ?? 1) <= listedLapCount);

  function getTargetLabel(field: ResultField): string {
    if (!columns) return '…';
    if (mapping[field] === 'skip') return 'Skip';
    return columns.find(({ key }) => key === mapping[field])?.title ?? 'New column';
  }

  function showFieldMenu(field: ResultField): void {
    showTargetMenu({
      title: `Column for ${getFieldLabel(field).toLowerCase()}`,
      columns: columns ?? [],
      selectedTarget: mapping[field],
      canSkip: canSkipField(field),
      onSelect: (target) => onChange({ [field]: target }),
    });
  }

  return (
    <>
      <SectionLabel>Columns</SectionLabel>
      <ListGroup>
        {fields.map((field) => (
          <View key={field} style={styles.row}>
            <View style={styles.field}>
              <AppText>{getFieldLabel(field)}</AppText>
              <AppText variant="label" color="onSurfaceMuted" numberOfLines={1}>
                {rows.find((row) => row[field])?.[field] ?? '–'}
              </AppText>
            </View>
            <Chip
              label={getTargetLabel(field)}
              aria-label={`${getFieldLabel(field)} column: ${getTargetLabel(field)}`}
              hasMenu
              disabled={!columns}
              testID={`mapping-${field}`}
              style={styles.chip}
              onPress={() => showFieldMenu(field)}
            />
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 3,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  chip: { maxWidth: '56%' },
});
