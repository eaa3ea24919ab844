import type { ReactNode } from 'react';

import type { SeekRule } from '@/domain/timing/seekTarget';

export type VideoPlayerOptions = {
  uri: string;
  isMuted: boolean;
  /** Called once, when the player can seek and play. */
  onReady(): void;
  onError(): void;
  /** Called repeatedly during playback. */
  onTimeUpdate(timeMs: number): void;
  onEnd(): void;
  /** Called when the system has paused playback, as for a phone call. */
  onInterruption(): void;
};

/** All times are file times. No method may be called after `release`. */
export type VideoPlayer = {
  /** Displays the video, scaled to fit its parent. */
  view: ReactNode;
  getTimeMs(): number;
  seekTo(timeMs: number): void;
  /** Starts playback, or changes its rate. */
  play(rate: number): void;
  pause(): void;
  /** Optimizes for a rapid series of seeks. Playback is suppressed while it is enabled. */
  setScrubbing(isEnabled: boolean): void;
  release(): void;
};

export type VideoPlayback = {
  seekRule: SeekRule;
  createPlayer(options: VideoPlayerOptions): VideoPlayer;
};
