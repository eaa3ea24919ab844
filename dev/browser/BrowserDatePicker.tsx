import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { formatIsoDate } from '@/domain/format/formatDate';
import type { DatePickerProps } from '@/services/DatePicker';
import { colors, radii, sizes } from '@/theme';

const DAYS_PER_WEEK = 7;
const VISIBLE_WEEK_COUNT = 6;

export function BrowserDatePicker({ initialDate, onClose }: DatePickerProps): ReactNode {
  const [month, setMonth] = useState(() => dayjs(initialDate).startOf('month'));
  const days = Array.from({ length: VISIBLE_WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    month.startOf('week').add(index, 'day'),
  );

  return (
    <Modal transparent onRequestClose={() => onClose(null)}>
      <BottomSheet title="Choose a date" testID="date-picker" onClose={() => onClose(null)}>
        <View style={styles.header}>
          <IconButton
            icon="chevron-back"
            label="Previous month"
            onPress={() => setMonth(month.subtract(1, 'month'))}
          />
          <AppText variant="heading">{month.format('MMMM YYYY')}</AppText>
          <IconButton
            icon="chevron-forward"
            label="Next month"
            onPress={() => setMonth(month.add(1, 'month'))}
          />
        </View>
        <View style={styles.days}>
          {days.slice(0, DAYS_PER_WEEK).map((day) => (
            <View key={day.day()} style={styles.day}>
              <AppText variant="overline" color="onSurfaceMuted">
                {day.format('dd')}
              </AppText>
            </View>
          ))}
          {days.map((day) => {
            const isSelected = day.isSame(initialDate, 'day');
            const color = day.isSame(month, 'month') ? 'onSurface' : 'onSurfaceMuted';
            return (
              <Touchable
                key={day.valueOf()}
                aria-label={day.format('D MMMM YYYY')}
                style={[styles.day, isSelected && styles.selected]}
                onPress={() => onClose(formatIsoDate(day.valueOf()))}
              >
                <AppText color={isSelected ? 'onAccent' : color}>{day.date()}</AppText>
              </Touchable>
            );
          })}
        </View>
      </BottomSheet>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    width: `${100 / DAYS_PER_WEEK}%`,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.accent },
});
