import { sql } from 'drizzle-orm';

import { MAX_CELL_TEXT_LENGTH, MAX_MATCH_COUNT, MAX_ROW_COUNT } from '@/domain/sheets/limits';
import { type CellAddress, COLUMN_TYPES } from '@/domain/sheets/types';
import { parseCellValue } from '@/domain/sheets/values/parseCellValue';

import type { Session } from '../Database';
import { selectJson } from './jsonQueries';

/** `isTruncated` is true if more than MAX_MATCH_COUNT cells match. */
export type SearchResult = { matches: CellAddress[]; isTruncated: boolean };

/** LIKE ignores case only in ASCII, so each letter becomes a GLOB class of its cases. */
function createGlobPattern(text: string): string {
  const characterPatterns = [...text].map((character) => {
    const variants = new Set([character, character.toLowerCase(), character.toUpperCase()]);
    if (variants.size === 1 && !'*?['.includes(character)) return character;
    return `[${[...variants].filter((variant) => variant.length === character.length).join('')}]`;
  });
  return `*${characterPatterns.join('')}*`;
}

/** Returns what `text` would be stored as under each type that accepts it. */
function listCanonicalValues(text: string): string[] {
  return COLUMN_TYPES.flatMap((type) => {
    const result = parseCellValue(text, type);
    return result.isValid && result.value !== '' ? [result.value] : [];
  });
}

/**
 * Finds, in display order, the cells whose value or comment contains `query` in any case, and
 * those that hold the time or date that `query` denotes.
 */
export async function searchCells(
  session: Session,
  sheetId: string,
  query: string,
): Promise<SearchResult> {
  const text = query.trim();
  if (text === '' || text.length > MAX_CELL_TEXT_LENGTH) return { matches: [], isTruncated: false };

  const pattern = createGlobPattern(text);
  // The inner LIMIT keeps the row order and CROSS JOIN the join order, so the scan can end early.
  const matches = await selectJson<CellAddress[]>(
    session,
    sql`SELECT json_group_array(json_object('row', row, 'col', col)) FROM (
          SELECT row, col FROM (
            SELECT key, "index" FROM sheet_rows WHERE sheet_id = ${sheetId}
            ORDER BY "index" LIMIT ${MAX_ROW_COUNT}) AS ordered_rows
          CROSS JOIN cells ON cells.sheet_id = ${sheetId} AND row = ordered_rows.key
          CROSS JOIN sheet_columns
            ON sheet_columns.sheet_id = ${sheetId} AND sheet_columns.key = col
          WHERE value GLOB ${pattern} OR comment GLOB ${pattern}
            OR value IN ${listCanonicalValues(text)}
          ORDER BY ordered_rows."index", sheet_columns."index"
          LIMIT ${MAX_MATCH_COUNT + 1})`,
  );
  return {
    matches: matches.slice(0, MAX_MATCH_COUNT),
    isTruncated: matches.length > MAX_MATCH_COUNT,
  };
}
