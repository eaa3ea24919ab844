export type Thumbnails = {
  /** Resolves to the URI of a temporary JPEG of a frame near `timeMs`. The caller moves the file. */
  createThumbnail(videoUri: string, timeMs: number): Promise<string>;
  /** Deletes the temporary files that were not moved. */
  clearCache(): Promise<void>;
};
