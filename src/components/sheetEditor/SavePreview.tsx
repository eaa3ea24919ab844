import type { ReactNode } from 'react';

import { parseCellValue } from '@/domain/sheets/values/parseCellValue';

import type { CellInput } from './useCellEditing';
import { AppText } from '../ui/AppText';

/** Shows what valid input will be stored as. */
export function SavePreview({ input: { text, type } }: { input: CellInput }): ReactNode {
  const result = parseCellValue(text ?? '', type);
  if (!result.isValid || result.value === '') return null;
  return (
    <AppText variant="caption" color="onSurfaceMuted" aria-live="polite" numberOfLines={1}>
      Saves as {type === 'text' ? 'text' : result.value}
    </AppText>
  );
}
