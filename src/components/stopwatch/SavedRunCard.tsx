import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatShortDate } from '@/domain/format/formatDate';
import { normalizeName } from '@/domain/names';
import type { ResultLocation } from '@/domain/results/types';
import type { Run } from '@/domain/stopwatch/stopwatchState';
import { useListSheetsQuery } from '@/store/sheets/sheetsApi';
import { radii, sizes, spacing } from '@/theme';

import { RunDetailsPanel } from './RunDetailsPanel';
import { openResultRow } from '../navigation/openResultRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Overlay } from '../ui/Overlay';
import { Touchable } from '../ui/Touchable';

/** Confirms that `run` is in a sheet, links to its row, and edits its details. */
export function SavedRunCard({ run, location }: { run: Run; location: ResultLocation }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const sheet = useListSheetsQuery().data?.find(({ id }) => id === location.sheetId);
  if (!sheet) return null;

  const title = `Saved to ${sheet.name}`;
  const details = [
    formatShortDate(run.date, run.startedAt),
    normalizeName(run.event),
    // The label is last, because right-to-left text would reorder the digits that follow it.
    normalizeName(run.label) || 'No name',
  ];
  return (
    <Card testID="saved-run" aria-live="polite" style={styles.card}>
      <Touchable
        role="link"
        aria-label={`${title}. Open row`}
        testID="open-saved-row"
        style={styles.link}
        onPress={() => openResultRow(location)}
      >
        <Icon name="checkmark-circle" size={24} color="success" />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            <Icon name="chevron-forward" size={16} color="accentText" />
          </View>
          <AppText variant="label" color="onSurfaceMuted" numberOfLines={1}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Touchable>
      <Chip
        label="Edit"
        aria-label="Edit saved run"
        testID="edit-saved-run"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Overlay>
          <RunDetailsPanel run={run} onClose={() => setIsEditing(false)} />
        </Overlay>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
});
