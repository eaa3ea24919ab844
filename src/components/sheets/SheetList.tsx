import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SheetSummary } from '@/domain/sheets/types';
import { useDialogs } from '@/hooks/useDialogs';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { sizes, spacing } from '@/theme';

import { SheetCard } from './SheetCard';
import { useSheetActions } from './useSheetActions';
import { SectionLabel } from '../ui/SectionLabel';

/** The manual log, if `sheets` includes it, must be first. */
export function SheetList({ sheets }: { sheets: readonly SheetSummary[] }): ReactNode {
  const { contentInset } = useTabBarLayout();
  const dialogs = useDialogs();
  const { renameSheet, duplicateSheet, deleteSheet } = useSheetActions();

  function showSheetMenu(sheet: SheetSummary): void {
    dialogs.showMenu({
      title: sheet.name,
      items: [
        { label: 'Rename', icon: 'create-outline', onPress: () => renameSheet(sheet) },
        { label: 'Duplicate', icon: 'copy-outline', onPress: () => duplicateSheet(sheet) },
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => deleteSheet(sheet),
        },
      ],
    });
  }

  return (
    <FlashList
      testID="sheet-list"
      data={sheets}
      keyExtractor={(sheet) => sheet.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {index === 1 && sheets[0].isManualLog && (
            <SectionLabel style={styles.heading}>Your sheets</SectionLabel>
          )}
          <SheetCard sheet={item} onOpenMenu={showSheetMenu} />
        </View>
      )}
      // Anchoring would leave a new sheet above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom: contentInset }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: 10 },
  heading: { paddingTop: spacing.md },
});
