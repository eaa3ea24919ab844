import { desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Marker, MarkerChange } from '@/domain/timing/types';

import type { Session } from './Database';
import { markers } from './schema/markers';

/** Keeps one INSERT well below SQLite's limit on bound parameters. */
const INSERT_BATCH_SIZE = 500;

/** Returns the video's markers ordered by timeMs, then by creation. */
export async function listMarkers(session: Session, videoId: string): Promise<Marker[]> {
  // Drizzle's mapping of rows to objects takes five times as long as the query.
  const rows = await session
    .select({
      id: markers.id,
      kind: markers.kind,
      timeMs: markers.timeMs,
      label: markers.label,
      order: markers.order,
    })
    .from(markers)
    .where(eq(markers.videoId, videoId))
    .orderBy(markers.timeMs, markers.order)
    .values();
  return rows.map((row) => ({
    id: row[0],
    videoId,
    kind: row[1],
    timeMs: row[2],
    label: row[3],
    order: row[4],
  }));
}

export async function insertMarkers(session: Session, rows: readonly Marker[]): Promise<void> {
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    await session.insert(markers).values(rows.slice(index, index + INSERT_BATCH_SIZE));
  }
}

export async function applyMarkerChange(
  session: Session,
  { before, after }: MarkerChange,
): Promise<void> {
  if (before && after) await session.update(markers).set(after).where(eq(markers.id, before.id));
  else if (before) await session.delete(markers).where(eq(markers.id, before.id));
  else if (after) await insertMarkers(session, [after]);
}

/** Returns distinct labels from all videos, that of the most recently inserted marker first. */
export async function listRecentLabels(session: Session, limit: number): Promise<string[]> {
  const rows = await session
    .select({ label: sql<string>`${markers.label}` })
    .from(markers)
    .where(isNotNull(markers.label))
    .groupBy(markers.label)
    .orderBy(desc(sql`max(rowid)`))
    .limit(limit);
  return rows.map((row) => row.label);
}
