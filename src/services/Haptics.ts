export type HapticKind = 'tick' | 'impact' | 'success' | 'error';

export type Haptics = {
  /** Does nothing on a phone without a vibration motor. */
  playFeedback(kind: HapticKind): void;
};
