import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCellDisplay } from '@/domain/sheets/values/getCellDisplay';
import { isTimeStatus, TIME_STATUSES } from '@/domain/sheets/values/parseTime';
import { useStableCallback } from '@/hooks/useStableCallback';
import { sizes, spacing, textVariants } from '@/theme';

import { type CellInputProps, getFieldProps } from './cellInputProps';
import { SavePreview } from './SavePreview';
import { type KeypadKey, TimeKeypad } from './TimeKeypad';
import { useFieldFocus } from './useFieldFocus';
import { AppText } from '../ui/AppText';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

/** The stored time is shown as the placeholder: a digit replaces it, and Delete edits its end. */
export function TimeInput({ cell, input, onComment }: CellInputProps): ReactNode {
  const fieldRef = useFieldFocus(cell.address, input.text);
  const storedText = getCellDisplay(cell.value, 'time').text;
  const typedText = input.text ?? '';

  const pressKey = useStableCallback((key: KeypadKey) => {
    const currentText = input.text ?? storedText;
    switch (key) {
      case 'done':
        return input.submitText();
      case 'next':
        return input.moveToNextRow();
      case 'comment':
        return onComment();
      case 'clear':
        return input.changeText('');
      case 'delete':
        return input.changeText(/[\d:.]$/.test(currentText) ? currentText.slice(0, -1) : '');
      default:
        return input.changeText(isTimeStatus(typedText) ? key : typedText + key);
    }
  });

  const statusButtons = (
    <View style={styles.statuses}>
      {TIME_STATUSES.map((status) => (
        <Touchable
          key={status}
          aria-label={status}
          style={styles.status}
          onPress={() => input.changeText(status)}
        >
          <AppText variant="labelStrong" color="accentText">
            {status}
          </AppText>
        </Touchable>
      ))}
    </View>
  );

  return (
    <>
      <TextField
        {...getFieldProps(cell, input)}
        ref={fieldRef}
        placeholder={input.text === null ? storedText : ''}
        // The field stays editable for pasting and for a hardware keyboard.
        showSoftInputOnFocus={false}
        caretHidden
        autoCorrect={false}
        maxFontSizeMultiplier={1}
        style={styles.input}
        trailing={typedText === '' ? statusButtons : <SavePreview input={input} />}
      />
      <TimeKeypad onPressKey={pressKey} />
    </>
  );
}

const { fontFamily, fontSize, fontVariant } = textVariants.timeLarge;

const styles = StyleSheet.create({
  input: { fontFamily, fontSize, fontVariant, minHeight: sizes.button, paddingVertical: 0 },
  statuses: { flexDirection: 'row', marginRight: -spacing.sm },
  status: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
