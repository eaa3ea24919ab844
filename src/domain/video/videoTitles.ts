import { formatShortDate, formatTimeOfDay } from '../format/formatDate';
import { MAX_NAME_LENGTH, normalizeName } from '../names';

/** Android's photo picker replaces the file name with a row ID, and some apps name files by UUID. */
const GENERATED_NAME_PATTERN = /^(\d*|[0-9a-f-]{32,})$/i;

export const RECOVERED_VIDEO_TITLE = 'Recovered video';

export function createDefaultTitle(createdAt: number): string {
  return `Video ${formatShortDate(createdAt, createdAt)}, ${formatTimeOfDay(createdAt)}`;
}

/** Returns `fileName` without its extension, or null if the name is blank or generated. */
export function findTitleInFileName(fileName: string | null): string | null {
  const baseName = normalizeName((fileName ?? '').replace(/\.\w+$/, ''));
  if (GENERATED_NAME_PATTERN.test(baseName)) return null;
  return [...baseName].slice(0, MAX_NAME_LENGTH).join('').trim();
}
