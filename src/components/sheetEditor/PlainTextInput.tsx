import type { ReactNode } from 'react';

import { suggestValues } from '@/domain/grid/suggestValues';

import { type CellInputProps, getFieldProps } from './cellInputProps';
import { ClearButton } from './ClearButton';
import { InputToolbar } from './InputToolbar';
import { SavePreview } from './SavePreview';
import { useFieldFocus } from './useFieldFocus';
import { TextField } from '../ui/TextField';

export function PlainTextInput({ cell, input, onComment }: CellInputProps): ReactNode {
  const text = input.text ?? cell.value;
  const fieldRef = useFieldFocus(cell.address, input.text);
  const isTextColumn = cell.column.type === 'text';
  const values = isTextColumn ? suggestValues(input.text ?? '', cell.nearbyValues) : [];

  return (
    <>
      <TextField
        {...getFieldProps(cell, input)}
        value={text}
        ref={fieldRef}
        // Autocorrection would change names when Next or Done is pressed.
        autoCorrect={false}
        autoCapitalize={cell.column.role === 'athlete' ? 'words' : 'sentences'}
        trailing={
          <>
            {!isTextColumn && <SavePreview input={input} />}
            {text !== '' && <ClearButton input={input} />}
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
