import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { SheetSummary } from '@/domain/sheets/types';
import { useDialogs } from '@/hooks/useDialogs';
import { spacing } from '@/theme';

import { createSheetMenuItem } from './createSheetMenuItem';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { RadioRow } from '../ui/RadioRow';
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
  // Above the keyboard, only the selection is listed, so that the text fields stay in view.
  const isCollapsed = useKeyboardState((state) => state.isVisible);
  const hasMenu = items.length > MAX_LISTED_SHEET_COUNT;
  const listedCount = hasMenu ? MAX_LISTED_SHEET_COUNT - 1 : items.length;
  const listedItems = items.filter(
    ({ isSelected }, index) => isSelected || (!isCollapsed && index < listedCount),
  );

  return (
    <>
      <SectionLabel style={styles.label}>Sheet</SectionLabel>
      <ListGroup role="radiogroup">
        {listedItems.map(({ id, label, description, ...rowProps }) => (
          <RadioRow key={id} title={label} aria-label={label} value={description} {...rowProps} />
        ))}
        {hasMenu && !isCollapsed && (
          <ListRow
            title="All sheets"
            icon="ellipsis-horizontal"
            onPress={() => showMenu({ title: 'Choose a sheet', items })}
          />
        )}
        {!isCollapsed && (
          <RadioRow
            title="New sheet"
            icon="add"
            color="accentText"
            isSelected={selectedId === null}
            onPress={() => onSelect(null)}
          />
        )}
        {selectedId === null && (
          <View style={[styles.newSheet, isCollapsed && styles.onlyItem]}>{children}</View>
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 0 },
  newSheet: { paddingBottom: spacing.lg },
  onlyItem: { paddingTop: spacing.lg },
});
