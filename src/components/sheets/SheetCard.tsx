import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSheetDetails } from '@/domain/sheets/formatSheetDetails';
import type { SheetSummary } from '@/domain/sheets/types';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { spacing } from '@/theme';

import { SheetSparkline } from '../trends/SheetSparkline';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';

type SheetCardProps = { sheet: SheetSummary; onOpenMenu(sheet: SheetSummary): void };

export function SheetCard({ sheet, onOpenMenu }: SheetCardProps): ReactNode {
  const details = formatSheetDetails(sheet, useTodayStartMs());

  // The menu button is a sibling of the card, so that a screen reader can reach it.
  return (
    <View style={styles.container}>
      <TouchableCard
        aria-label={`${sheet.name}, ${details}`}
        testID="sheet-card"
        style={styles.card}
        onPress={() => router.navigate(`/sheet/${sheet.id}`)}
        onLongPress={() => onOpenMenu(sheet)}
      >
        <IconTile icon={sheet.isManualLog ? 'stopwatch' : 'grid'} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {sheet.name}
          </AppText>
          <AppText variant="label" color="onSurfaceMuted">
            {details}
          </AppText>
        </View>
        {!sheet.isManualLog && <SheetSparkline sheetId={sheet.id} />}
      </TouchableCard>
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${sheet.name}`}
        color="onSurfaceMuted"
        testID="sheet-card-options"
        style={styles.menuButton}
        onPress={() => onOpenMenu(sheet)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: 38 },
  text: { flex: 1, gap: 2 },
  menuButton: { position: 'absolute', right: 0 },
});
