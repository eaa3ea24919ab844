export type PickedVideo = {
  /** A temporary copy of the untranscoded file. The caller moves it. */
  uri: string;
  fileName: string | null;
  /** The duration that the platform's player reports for the file, if known. */
  playerDurationMs: number | null;
  /** The photo library's date in epoch milliseconds, if known. */
  filmedAt: number | null;
  /**
   * True on iOS without access to the asset in the photo library. A slow-motion clip is then a
   * render with speed ramps, and nothing distinguishes it from a normal-speed clip.
   */
  mayBeRetimed: boolean;
};

export type VideoPicker = {
  /** Shows the system's photo picker. Resolves to null if the user cancels. */
  pickVideo(): Promise<PickedVideo | null>;
  /** Deletes the temporary copies that were not moved. */
  clearCache(): Promise<void>;
};
