export type PickedVideo = {
  /** A temporary copy of the untranscoded file. The caller moves it. */
  uri: string;
  fileName: string | null;
  /** The duration that the platform's player reports for the file, if known. */
  playerDurationMs: number | null;
  /** The photo library's date in epoch milliseconds, if known. */
  filmedAt: number | null;
};

export type PickVideoResult =
  | { status: 'picked'; video: PickedVideo }
  | { status: 'cancelled' }
  /** Only a retimed render of a slow-motion clip is available, for lack of photo library access. */
  | { status: 'originalDenied' };

export type VideoPicker = {
  /** Shows the system's photo picker. */
  pickVideo(): Promise<PickVideoResult>;
  /** Deletes the temporary copies that were not moved. */
  clearCache(): Promise<void>;
};
