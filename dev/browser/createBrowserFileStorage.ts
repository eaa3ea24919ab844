import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStorage } from '@/services/FileStorage';

const FREE_BYTES = 12_000_000_000;

/** Stores files as blobs in IndexedDB, so they survive a reload. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const store = createStore('splitframe-files', 'files');
  const filesByPath = new Map(await entries<string, File>(store));
  const urlsByFile = new WeakMap<File, string>();

  function getFile(path: string): File {
    const file = filesByPath.get(path);
    if (!file) throw new Error(`path ${path} does not exist`);
    return file;
  }

  async function writeFile(path: string, parts: BlobPart[]): Promise<void> {
    const file = new File(parts, path);
    await set(path, file, store);
    filesByPath.set(path, file);
  }

  async function copyFromUri(sourceUri: string, path: string): Promise<void> {
    await writeFile(path, [await (await fetch(sourceUri)).arrayBuffer()]);
  }

  async function deleteFile(path: string): Promise<void> {
    await del(path, store);
    filesByPath.delete(path);
  }

  return {
    getUri(path) {
      const file = filesByPath.get(path) ?? new File([], path);
      const url = urlsByFile.get(file) ?? URL.createObjectURL(file);
      urlsByFile.set(file, url);
      return url;
    },
    getSizeBytes: async (path) => filesByPath.get(path)?.size ?? null,
    getFreeBytes: async () => FREE_BYTES,
    listFiles: async (directoryPath) =>
      [...filesByPath]
        .filter(([path]) => path.startsWith(`${directoryPath}/`))
        .map(([path, file]) => ({ path, sizeBytes: file.size, modifiedAt: file.lastModified })),
    readRange: async (path, start, end) =>
      new Uint8Array(await getFile(path).slice(start, end).arrayBuffer()),
    appendBytes: (path, bytes) => writeFile(path, [filesByPath.get(path) ?? '', bytes]),
    copyFromUri,
    async moveFromUri(sourceUri, path) {
      await copyFromUri(sourceUri, path);
      URL.revokeObjectURL(sourceUri);
    },
    async moveFile(sourcePath, destinationPath) {
      await writeFile(destinationPath, [getFile(sourcePath)]);
      await deleteFile(sourcePath);
    },
    deleteFile,
  };
}
