import type { FrameTable } from '@/domain/video/types';

export type TransportState = { frameIndex: number; isPlaying: boolean; speed: number };

/** A playable sequence of frames, which is all that the player controls depend on. */
export type Transport = {
  /** The time of each frame at a speed of 1. */
  readonly frameTable: FrameTable;
  getState(): TransportState;
  /** Called without `this`. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  /** Pauses on the frame. `frameIndex` is clamped to the frame table. */
  seekToFrame(frameIndex: number): void;
  /** Brackets a rapid series of seeks, as from a drag or a held button. Enabling it pauses. */
  setScrubbing(isScrubbing: boolean): void;
  play(): void;
  /** Pauses and snaps to the displayed frame. */
  pause(): void;
  setSpeed(speed: number): void;
};

export function isOnLastFrame(transport: Transport): boolean {
  return transport.getState().frameIndex === transport.frameTable.length - 1;
}

/** Pauses and moves by `frameCount`, which may be negative. Returns false if already at the end. */
export function stepFrames(transport: Transport, frameCount: number): boolean {
  transport.pause();
  const { frameIndex } = transport.getState();
  transport.seekToFrame(frameIndex + frameCount);
  return transport.getState().frameIndex !== frameIndex;
}
