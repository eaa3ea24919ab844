import type { ReactNode } from 'react';

import { formatIsoDate } from '@/domain/format/formatDate';
import { readIsoDate } from '@/domain/sheets/values/parseDate';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';

import { type CellInputProps, getFieldProps } from './cellInputProps';
import { ClearButton } from './ClearButton';
import { InputToolbar } from './InputToolbar';
import { SavePreview } from './SavePreview';
import { DateField } from '../ui/DateField';

/** The stored date is shown as the placeholder. The keyboard opens only when the field is tapped. */
export function DateInput({ cell, input, onComment }: CellInputProps): ReactNode {
  const todayStartMs = useTodayStartMs();
  const hasStoredText = input.text === null && cell.value !== '';
  const suggestions = [
    { label: 'Today', value: formatIsoDate(todayStartMs) },
    { label: 'Yesterday', value: formatIsoDate(todayStartMs - 1) },
  ];
  return (
    <>
      <DateField
        {...getFieldProps(cell, input)}
        fallbackDate={readIsoDate(cell.value)}
        placeholder={hasStoredText ? cell.value : 'YYYY-MM-DD'}
        trailing={hasStoredText ? <ClearButton input={input} /> : <SavePreview input={input} />}
      />
      <InputToolbar input={input} suggestions={suggestions} onComment={onComment} />
    </>
  );
}
