import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { formatIsoDate } from '@/domain/format/formatDate';
import { readIsoDate } from '@/domain/sheets/values/parseDate';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export type DateFieldProps = TextFieldProps & {
  /** The text as typed. Validate it with parseDate. */
  value: string;
  /** The date that the calendar opens on while `value` is not a date. The default is today. */
  fallbackDate?: string | null;
  /** Receives typed text, or YYYY-MM-DD from the calendar. */
  onChangeText(text: string): void;
};

/** A date that is typed, or chosen in the phone's calendar. */
export function DateField({ fallbackDate, trailing, ...fieldProps }: DateFieldProps): ReactNode {
  const { clock, DatePicker } = useServices();
  const [pickerDate, setPickerDate] = useState<string | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(
      readIsoDate(fieldProps.value) ?? fallbackDate ?? formatIsoDate(clock.getWallTimeMs()),
    );
  }

  function closePicker(date: string | null): void {
    setPickerDate(null);
    if (date !== null) fieldProps.onChangeText(date);
  }

  return (
    <>
      <TextField
        placeholder="YYYY-MM-DD"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <>
            {trailing}
            <IconButton
              icon="calendar-outline"
              label="Open calendar"
              color="accentText"
              testID="open-calendar"
              style={styles.button}
              onPress={openPicker}
            />
          </>
        }
        {...fieldProps}
      />
      {pickerDate !== null && <DatePicker initialDate={pickerDate} onClose={closePicker} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
