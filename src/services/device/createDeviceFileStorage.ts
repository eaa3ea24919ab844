import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '../FileStorage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createDeviceFileStorage(): FileStorage {
  return {
    getUri: (path) => getFile(path).uri,
    async getSizeBytes(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          path: `${directoryPath}/${file.name}`,
          sizeBytes: file.size,
          modifiedAt: file.lastModified ?? Date.now(),
        }));
    },
    async readRange(path, start, end) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return await handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
    async appendBytes(path, bytes) {
      await prepareDestination(path).write(bytes, { append: true });
    },
    async copyFromUri(sourceUri, path) {
      await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
    },
    async moveFromUri(sourceUri, path) {
      await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
    },
    async moveFile(sourcePath, destinationPath) {
      await getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true });
    },
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
  };
}
