export type BeepKind = 'countdown' | 'start';

/** Beeps for use while the camera runs. They play in silent mode, at the media volume. */
export type Sound = {
  /** Loads the beeps, so that the first one plays without delay. */
  loadBeeps(): void;
  playBeep(kind: BeepKind): void;
};
