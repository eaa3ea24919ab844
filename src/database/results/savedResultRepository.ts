import { and, eq, sql } from 'drizzle-orm';

import type { Session } from '../Database';
import { savedResults } from '../schema/results';

export type SavedResults = typeof savedResults.$inferSelect;

export async function findSavedResults(
  session: Session,
  sourceId: string,
  sheetId: string,
): Promise<SavedResults | null> {
  const [saved] = await session
    .select()
    .from(savedResults)
    .where(and(eq(savedResults.sourceId, sourceId), eq(savedResults.sheetId, sheetId)));
  return saved ?? null;
}

/** Returns the sheets that `sourceId` was saved to, in the order of their first save. */
export async function listSavedSheetIds(session: Session, sourceId: string): Promise<string[]> {
  const rows = await session
    .select({ sheetId: savedResults.sheetId })
    .from(savedResults)
    .where(eq(savedResults.sourceId, sourceId))
    .orderBy(sql`rowid`);
  return rows.map((row) => row.sheetId);
}

export async function upsertSavedResults(session: Session, saved: SavedResults): Promise<void> {
  await session
    .insert(savedResults)
    .values(saved)
    .onConflictDoUpdate({
      target: [savedResults.sourceId, savedResults.sheetId],
      set: { mapping: sql`excluded.mapping`, rows: sql`excluded."rows"` },
    });
}
