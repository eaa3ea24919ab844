import { createColumn } from '@/domain/sheets/columns';
import type { ColumnDefinition } from '@/domain/sheets/types';

/** A string is the title of a text column. Keys count from 1. */
export function createTestColumns(definitions: (string | ColumnDefinition)[]) {
  return definitions.map((definition, index) =>
    createColumn(
      typeof definition === 'string' ? { title: definition, type: 'text' } : definition,
      index + 1,
      index,
    ),
  );
}
