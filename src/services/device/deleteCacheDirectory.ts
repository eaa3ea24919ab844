import { Directory, Paths } from 'expo-file-system';

/** Deletes a subdirectory of the app's cache. Succeeds if it does not exist. */
export async function deleteCacheDirectory(directoryName: string): Promise<void> {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}
