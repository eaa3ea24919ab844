import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SheetSummary } from '@/domain/sheets/types';
import { useDialogs } from '@/hooks/useDialogs';
import { spacing } from '@/theme';

import { createSheetMenuItem } from './createSheetMenuItem';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

/** The other sheets are in a menu, so that the columns stay in view. */
const MAX_LISTED_SHEET_COUNT = 3;

type SheetChoiceListProps = {
  sheets: readonly SheetSummary[];
  /** Null selects a new sheet. */
  selectedId: string | null;
  onSelect(sheetId: string | null): void;
  /** Shown below "New sheet" while that is selected. */
  children: ReactNode;
};

function ChoiceRow({
  isSelected,
  value,
  ...rowProps
}: ListRowProps & { isSelected: boolean }): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={rowProps.title}
      value={isSelected ? undefined : value}
      trailing={isSelected ? <Icon name="checkmark-circle" size={22} color="accent" /> : null}
      {...rowProps}
    />
  );
}

export function SheetChoiceList({
  sheets,
  selectedId,
  onSelect,
  children,
}: SheetChoiceListProps): ReactNode {
  const { showMenu } = useDialogs();
  const items = sheets.map((sheet) => ({
    ...createSheetMenuItem(sheet),
    id: sheet.id,
    isSelected: sheet.id === selectedId,
    onPress: () => onSelect(sheet.id),
  }));
  const hasMenu = items.length > MAX_LISTED_SHEET_COUNT;
  const listedItems = items.filter(
    ({ isSelected }, index) => !hasMenu || isSelected || index < MAX_LISTED_SHEET_COUNT - 1,
  );

  return (
    <>
      <SectionLabel style={styles.label}>Sheet</SectionLabel>
      <ListGroup role="radiogroup">
        {listedItems.map(({ id, label, description, ...rowProps }) => (
          <ChoiceRow key={id} title={label} value={description} {...rowProps} />
        ))}
        {hasMenu && (
          <ListRow
            title="All sheets"
            icon="ellipsis-horizontal"
            onPress={() => showMenu({ title: 'Choose a sheet', items })}
          />
        )}
        <ChoiceRow
          title="New sheet"
          icon="add"
          color="accentText"
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
        {selectedId === null && <View style={styles.newSheet}>{children}</View>}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 0 },
  newSheet: { paddingBottom: spacing.lg },
});
