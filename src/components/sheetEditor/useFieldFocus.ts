import { type ComponentRef, type Ref, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { CellAddress } from '@/domain/sheets/types';

type Field = ComponentRef<typeof TextInput>;

/** Returns a ref for a field that takes the focus whenever its cell or its text changes. */
export function useFieldFocus({ row, col }: CellAddress, text: string | null): Ref<Field> {
  const fieldRef = useRef<Field>(null);
  useEffect(() => {
    fieldRef.current?.focus();
  }, [row, col, text]);
  return fieldRef;
}
