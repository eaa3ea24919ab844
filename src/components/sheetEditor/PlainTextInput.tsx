import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { suggestValues } from '@/domain/grid/suggestValues';
import { spacing } from '@/theme';

import { type CellInputProps, getFieldProps } from './cellInputProps';
import { InputToolbar } from './InputToolbar';
import { SavePreview } from './SavePreview';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

export function PlainTextInput({ cell, input, onComment }: CellInputProps): ReactNode {
  const fieldProps = getFieldProps(cell, input);
  const isTextColumn = cell.column.type === 'text';
  const values = isTextColumn ? suggestValues(input.text ?? '', cell.nearbyValues) : [];

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        // Autocorrection would change names when Next or Done is pressed.
        autoCorrect={false}
        autoCapitalize={cell.column.role === 'athlete' ? 'words' : 'sentences'}
        trailing={
          <>
            {!isTextColumn && <SavePreview input={input} />}
            {fieldProps.value !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear"
                color="onSurfaceMuted"
                style={styles.clearButton}
                onPress={() => input.changeText('')}
              />
            )}
          </>
        }
      />
      <InputToolbar
        input={input}
        suggestions={values.map((value) => ({ label: value, value }))}
        onComment={onComment}
      />
    </>
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
