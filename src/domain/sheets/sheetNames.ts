import { getNameKey, MAX_NAME_LENGTH } from '../names';

/** Returns `baseName` plus `suffix`, numbered from 2 if taken, and shortened to a valid length. */
export function createUniqueName(
  baseName: string,
  existingNames: readonly string[],
  suffix = '',
): string {
  const existingKeys = new Set(existingNames.map(getNameKey));
  for (let nameNumber = 1; ; nameNumber++) {
    const ending = nameNumber === 1 ? suffix : `${suffix} ${nameNumber}`;
    const prefix = [...baseName].slice(0, MAX_NAME_LENGTH - ending.length).join('');
    const name = prefix.trimEnd() + ending;
    if (!existingKeys.has(getNameKey(name))) return name;
  }
}

export function createCopyName(name: string, existingNames: readonly string[]): string {
  return createUniqueName(name.replace(/ copy(?: \d+)?$/, ''), existingNames, ' copy');
}
