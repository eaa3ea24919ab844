import { eq } from 'drizzle-orm';

import type { CellAddress } from '@/domain/sheets/types';

import type { Session } from '../Database';
import { findSavedResults } from './savedResultRepository';
import { markers } from '../schema/markers';
import { findRow } from '../sheets/rowRepository';

export type FrameLink = { videoId: string; markerId: string };

async function findMarkerLink(
  session: Session,
  markerId: string | null | undefined,
): Promise<FrameLink | null> {
  if (!markerId) return null;
  const [link] = await session
    .select({ videoId: markers.videoId, markerId: markers.id })
    .from(markers)
    .where(eq(markers.id, markerId));
  return link ?? null;
}

/**
 * Returns the lap marker for a lap cell, and the row's finish marker for any other cell. Returns
 * null if the row is not from a video, or if its finish or its video has been deleted.
 */
export async function findFrameLink(
  session: Session,
  sheetId: string,
  { row, col }: CellAddress,
): Promise<FrameLink | null> {
  const sheetRow = await findRow(session, sheetId, row);
  const finishLink = await findMarkerLink(session, sheetRow?.markerId);
  if (!finishLink) return null;

  const saved = await findSavedResults(session, finishLink.videoId, sheetId);
  const lapMarkerId = saved?.rows
    .find((savedRow) => savedRow.row === row)
    ?.lapMarkerIds.find((_id, index) => saved.mapping[`lap${index + 1}`] === col);
  return (await findMarkerLink(session, lapMarkerId)) ?? finishLink;
}
