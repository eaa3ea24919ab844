import type { ReactNode } from 'react';

import { formatIsoDate } from '@/domain/format/formatDate';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';

import { type CellInputProps, getFieldProps } from './cellInputProps';
import { InputToolbar } from './InputToolbar';
import { SavePreview } from './SavePreview';
import { DateField } from '../ui/DateField';

export function DateInput({ cell, input, onComment }: CellInputProps): ReactNode {
  const todayStartMs = useTodayStartMs();
  const suggestions = [
    { label: 'Today', value: formatIsoDate(todayStartMs) },
    { label: 'Yesterday', value: formatIsoDate(todayStartMs - 1) },
  ];
  return (
    <>
      <DateField
        {...getFieldProps(cell, input)}
        selectTextOnFocus
        trailing={<SavePreview input={input} />}
      />
      <InputToolbar input={input} suggestions={suggestions} onComment={onComment} />
    </>
  );
}
