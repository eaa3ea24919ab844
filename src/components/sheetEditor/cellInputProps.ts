import { MAX_CELL_TEXT_LENGTH } from '@/domain/sheets/limits';

import type { CellInput } from './useCellEditing';
import type { SelectedCell } from './useSelectedCell';
import type { DateFieldProps } from '../ui/DateField';

export type CellInputProps = { cell: SelectedCell; input: CellInput; onComment(): void };

/** Returns the props that the text, date and time fields share. Return moves down. */
export function getFieldProps(cell: SelectedCell, input: CellInput): DateFieldProps {
  return {
    label: cell.title,
    isLabelHidden: true,
    testID: 'cell-input',
    value: input.text ?? '',
    errorMessage: input.errorMessage,
    maxLength: MAX_CELL_TEXT_LENGTH,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onChangeText: input.changeText,
    onSubmitEditing: input.moveToNextRow,
  };
}
