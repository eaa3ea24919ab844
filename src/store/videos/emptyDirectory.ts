import type { FileStorage } from '@/services/FileStorage';

/** A deletion that fails does not prevent the others. */
export async function emptyDirectory(files: FileStorage, directoryPath: string): Promise<void> {
  const storedFiles = await files.listFiles(directoryPath);
  await Promise.all(storedFiles.map(({ path }) => files.deleteFile(path)));
}
