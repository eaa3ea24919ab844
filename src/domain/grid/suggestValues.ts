import { getNameKey, MAX_NAME_LENGTH } from '../names';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the `columnValues` that complete `text`, by name key, most frequent first. */
export function suggestValues(text: string, columnValues: readonly string[]): string[] {
  const countsByValue = new Map<string, number>();
  for (const value of columnValues) {
    if (value === '' || value === text || value.length > MAX_NAME_LENGTH) continue;
    countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  }
  const prefix = getNameKey(text);
  return [...countsByValue]
    .filter(([value]) => getNameKey(value).startsWith(prefix))
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([value]) => value);
}
