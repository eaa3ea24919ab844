export const SOLO_PHASES = [
  'configured',
  'countdown',
  'recording',
  'resting',
  'done',
  'cancelled',
] as const;
export type SoloPhase = (typeof SOLO_PHASES)[number];

export const SOLO_CANCEL_REASONS = [
  'user',
  'background',
  'storageFull',
  'interrupted',
  'saveFailed',
  'appClosed',
] as const;
export type SoloCancelReason = (typeof SOLO_CANCEL_REASONS)[number];

export type SoloPlan = {
  clipCount: number;
  /** Null if the user stops each clip. */
  clipLengthSec: number | null;
  /** From the end of one clip to the start of the next, including the countdown. */
  restSec: number;
  firstCountdownSec: number;
};

/** The stored record of a session. */
export type SoloSession = Omit<SoloPlan, 'firstCountdownSec'> & {
  id: string;
  createdAt: number;
  state: SoloPhase;
  completedClips: number;
  cancelReason: SoloCancelReason | null;
  /** The clip that has been started and not saved, which a launch after a crash links again. */
  pendingVideoId: string | null;
};

export type SoloSessionChanges = Partial<
  Pick<SoloSession, 'state' | 'cancelReason' | 'pendingVideoId'>
>;
