import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button, Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatIsoDate } from '@/domain/format/formatDate';
import { colors, radii, spacing } from '@/theme';

import type { DatePickerProps } from '../DatePicker';

/** In a shorter window, as in landscape, the wheel replaces the calendar. */
const MIN_CALENDAR_WINDOW_HEIGHT = 480;

/** Noon exists on every local date; a daylight-saving change can skip midnight. */
function getLocalNoon(isoDate: string): Date {
  return dayjs(isoDate).hour(12).toDate();
}

function AndroidDatePicker({ initialDate, onClose }: DatePickerProps): null {
  const closePicker = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalNoon(initialDate),
      onValueChange: (_event, date) => closePicker(formatIsoDate(date.getTime())),
      onDismiss: () => closePicker(null),
      onError: () => closePicker(null),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate]);
  return null;
}

function IosDatePicker({ initialDate, onClose }: DatePickerProps): ReactNode {
  const [date, setDate] = useState(() => getLocalNoon(initialDate));
  const { height } = useWindowDimensions();
  return (
    <Modal
      transparent
      // An animated dismissal would block a dialog that the chosen date opens.
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose(null)}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <DateTimePicker
            mode="date"
            display={height < MIN_CALENDAR_WINDOW_HEIGHT ? 'spinner' : 'inline'}
            themeVariant="dark"
            accentColor={colors.accentText}
            value={date}
            testID="date-picker"
            onValueChange={(_event, newDate) => setDate(newDate)}
          />
          <View style={styles.buttons}>
            <Button title="Cancel" color={colors.onSurfaceMuted} onPress={() => onClose(null)} />
            <Button
              title="Use date"
              color={colors.accentText}
              onPress={() => onClose(formatIsoDate(date.getTime()))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
});
