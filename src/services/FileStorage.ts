export type StoredFile = { path: string; sizeBytes: number; modifiedAt: number };

/** Each `path` is relative to the app's private storage. Writes create missing directories. */
export type FileStorage = {
  /** Returns a URI for the video player, an image or the share sheet. Never store it. */
  getUri(path: string): string;
  /** Resolves to null if no file exists at `path`. */
  getSizeBytes(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Resolves to an empty list if the directory does not exist. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  /** Reads bytes [start, end) into a buffer of their own. */
  readRange(path: string, start: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Copies a file from outside the storage, such as a bundled asset, to `path`. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Moves the temporary file that another service created at `sourceUri` to `path`. */
  moveFromUri(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile(path: string): Promise<void>;
};
