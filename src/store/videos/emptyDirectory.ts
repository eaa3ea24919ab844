import type { FileStorage } from '@/services/FileStorage';

export async function emptyDirectory(files: FileStorage, directoryPath: string): Promise<void> {
  for (const { path } of await files.listFiles(directoryPath)) await files.deleteFile(path);
}
