import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatGap, formatTime } from '@/domain/format/formatTime';
import type { RankedPoint } from '@/domain/trends/statistics';
import type { TrendView } from '@/domain/trends/trendView';
import type { TrendPoint } from '@/domain/trends/types';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { colors, sizes, spacing } from '@/theme';

import { getAthleteLabel, listPointDetails } from './trendLabels';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { Touchable } from '../ui/Touchable';

const INITIAL_ROW_COUNT = 10;
const PAGE_ROW_COUNT = 40;

type BestTimeRowProps = RankedPoint & { details: string[]; onPress(): void };

function BestTimeRow({ point, rank, gapToBestMs, details, onPress }: BestTimeRowProps): ReactNode {
  const name = getAthleteLabel(point.athlete);
  const timeText = formatTime(point.timeMs);
  return (
    <Touchable
      aria-label={[`${rank}. ${name}`, timeText, ...details].join(', ')}
      accessibilityHint="Opens its row in the sheet"
      style={styles.row}
      testID="best-time"
      onPress={onPress}
    >
      <AppText variant="timeSmall" color="accentText" style={styles.rank}>
        {rank}
      </AppText>
      <View style={styles.name}>
        <AppText numberOfLines={1}>{name}</AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="onSurfaceMuted" numberOfLines={2}>
            {details.join(' · ')}
          </AppText>
        )}
      </View>
      {gapToBestMs > 0 && (
        <AppText variant="timeSmall" color="onSurfaceMuted">
          {formatGap(gapToBestMs)}
        </AppText>
      )}
      <AppText variant="time">{timeText}</AppText>
    </Touchable>
  );
}

type BestTimesTableProps = { view: TrendView; onOpen(point: TrendPoint): void };

export function BestTimesTable({ view, onOpen }: BestTimesTableProps): ReactNode {
  const nowMs = useTodayStartMs();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <SectionLabel>Best times</SectionLabel>
      <ListGroup>
        {view.bestTimes.slice(0, rowCount).map((entry) => (
          <BestTimeRow
            key={entry.point.row}
            {...entry}
            details={listPointDetails(entry.point, view, nowMs)}
            onPress={() => onOpen(entry.point)}
          />
        ))}
      </ListGroup>
      {view.bestTimes.length > rowCount && (
        <Button
          label="Show more"
          variant="text"
          testID="show-more-best-times"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  rank: { minWidth: spacing.lg },
  name: { flex: 1, paddingVertical: spacing.sm },
});
