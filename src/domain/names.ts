import { UserFacingError } from './errors';

/** The limit, in code points, of sheet names, column titles, video titles and labels. */
export const MAX_NAME_LENGTH = 80;

/** Trims `text` and collapses each run of white space to one space. */
export function normalizeName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** White space, and the invisible direction marks that text pasted from other apps can contain. */
const SPACING_PATTERN = /[\s\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]+/g;

/** Returns a key that is equal for names that differ only in case or spacing ("100m", "100 M"). */
export function getNameKey(name: string): string {
  return name.normalize('NFC').replace(SPACING_PATTERN, '').toLowerCase();
}

/** Returns the on-screen error for an optional name, or null if `text` is valid. */
export function validateOptionalName(text: string): string | null {
  const isTooLong = [...normalizeName(text)].length > MAX_NAME_LENGTH;
  return isTooLong ? `Use ${MAX_NAME_LENGTH} characters or fewer.` : null;
}

/** Returns the on-screen error for a required name, or null if `text` is valid. */
export function validateName(text: string): string | null {
  return normalizeName(text) === '' ? 'Enter a name.' : validateOptionalName(text);
}

/** Returns the normalized name. Throws a UserFacingError if `text` is empty or too long. */
export function parseName(text: string): string {
  const userMessage = validateName(text);
  if (userMessage !== null) {
    throw new UserFacingError(
      `name ${JSON.stringify(text)} has a length outside [1, ${MAX_NAME_LENGTH}]`,
      userMessage,
    );
  }
  return normalizeName(text);
}

/** As parseName, but returns null for blank `text`. */
export function parseOptionalName(text: string): string | null {
  return normalizeName(text) === '' ? null : parseName(text);
}
