import type { ReactNode } from 'react';

import { clamp } from '@/domain/clamp';
import { getFrameIndexAtTime } from '@/domain/timing/frameTable';
import { getSeekTargetMs } from '@/domain/timing/seekTarget';
import type { FrameTable } from '@/domain/video/types';
import type { Services } from '@/services/Services';
import type { VideoPlayer } from '@/services/VideoPlayback';

import type { Transport, TransportState } from './Transport';

/** The player reports no end of a seek, so seeks during a scrub are coalesced by time. */
const SCRUB_SEEK_INTERVAL_MS = 33;
/** Android truncates its position to whole milliseconds. */
const POSITION_TOLERANCE_MS = 1;

export type FramePlayerOptions = {
  /** A FileStorage path. */
  path: string;
  frameTable: FrameTable;
  initialFrameIndex?: number;
  isMuted?: boolean;
};

export type FramePlayerState = TransportState & {
  status: 'loading' | 'ready' | 'missing' | 'unplayable';
  view: ReactNode;
};

/**
 * Drives one clip by frame index. While paused, `frameIndex` is the source of truth and the video
 * follows it through absolute seeks. It can be changed in any status, even without a video.
 */
export class FramePlayer implements Transport {
  readonly frameTable: FrameTable;
  private state: FramePlayerState;
  private readonly listeners = new Set<() => void>();
  private videoPlayer: VideoPlayer | null = null;
  /** Incremented by `close`, which thereby cancels a pending `open`. */
  private generation = 0;
  private scrubTimer: ReturnType<typeof setInterval> | null = null;
  private hasPendingSeek = false;

  constructor(
    private readonly services: Pick<Services, 'files' | 'videoPlayback'>,
    private readonly options: FramePlayerOptions,
  ) {
    this.frameTable = options.frameTable;
    this.state = {
      frameIndex: options.initialFrameIndex ?? 0,
      isPlaying: false,
      speed: 1,
      status: 'loading',
      view: null,
    };
  }

  getState(): FramePlayerState {
    return this.state;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Loads the clip, or reloads it after a failure. The outcome is reported through `status`. */
  async open(): Promise<void> {
    this.close();
    const { generation } = this;
    const { files, videoPlayback } = this.services;
    const sizeBytes = await files.getSizeBytes(this.options.path).catch(() => null);
    if (generation !== this.generation) return;
    if (sizeBytes === null) {
      this.updateState({ status: 'missing' });
      return;
    }

    this.videoPlayer = videoPlayback.createPlayer({
      uri: files.getUri(this.options.path),
      isMuted: this.options.isMuted ?? false,
      onReady: () => {
        this.updateState({ status: 'ready' });
        this.seekVideo();
        if (this.state.isPlaying) this.getReadyPlayer()?.play(this.state.speed);
      },
      onError: () => {
        this.videoPlayer?.pause();
        this.updateState({ status: 'unplayable', isPlaying: false });
      },
      onTimeUpdate: (timeMs) => {
        if (this.state.isPlaying) this.updateState({ frameIndex: this.getFrameIndex(timeMs) });
      },
      onEnd: () => {
        if (this.state.isPlaying) this.seekToFrame(this.frameTable.length - 1);
      },
      onInterruption: () => this.pause(),
    });
    this.updateState({ view: this.videoPlayer.view });
  }

  close(): void {
    this.setScrubbing(false);
    this.pause();
    this.videoPlayer?.release();
    this.videoPlayer = null;
    this.generation += 1;
    this.updateState({ status: 'loading', view: null });
  }

  seekToFrame(frameIndex: number): void {
    if (this.state.isPlaying) this.getReadyPlayer()?.pause();
    this.updateState({
      frameIndex: clamp(frameIndex, 0, this.frameTable.length - 1),
      isPlaying: false,
    });
    if (this.scrubTimer === null) this.seekVideo();
    else this.hasPendingSeek = true;
  }

  setScrubbing(isScrubbing: boolean): void {
    if (isScrubbing && this.scrubTimer === null) {
      this.pause();
      this.videoPlayer?.setScrubbing(true);
      this.scrubTimer = setInterval(() => {
        if (this.hasPendingSeek) this.seekVideo();
      }, SCRUB_SEEK_INTERVAL_MS);
    } else if (!isScrubbing && this.scrubTimer !== null) {
      clearInterval(this.scrubTimer);
      this.scrubTimer = null;
      this.videoPlayer?.setScrubbing(false);
      // A player may drop seeks in scrubbing mode, so the last one is always repeated.
      this.seekVideo();
    }
  }

  /** While the clip is loading, playback starts once it is ready. */
  play(): void {
    if (this.state.status === 'missing' || this.state.status === 'unplayable') return;
    this.setScrubbing(false);
    this.getReadyPlayer()?.play(this.state.speed);
    this.updateState({ isPlaying: true });
  }

  pause(): void {
    if (!this.state.isPlaying) return;
    const timeMs = this.getReadyPlayer()?.getTimeMs();
    this.seekToFrame(timeMs === undefined ? this.state.frameIndex : this.getFrameIndex(timeMs));
  }

  setSpeed(speed: number): void {
    if (this.state.isPlaying) this.getReadyPlayer()?.play(speed);
    this.updateState({ speed });
  }

  private getReadyPlayer(): VideoPlayer | null {
    return this.state.status === 'ready' ? this.videoPlayer : null;
  }

  private getFrameIndex(playerTimeMs: number): number {
    return getFrameIndexAtTime(this.frameTable, playerTimeMs + POSITION_TOLERANCE_MS);
  }

  private seekVideo(): void {
    const { seekRule } = this.services.videoPlayback;
    this.hasPendingSeek = false;
    this.getReadyPlayer()?.seekTo(
      getSeekTargetMs(this.frameTable, this.state.frameIndex, seekRule),
    );
  }

  private updateState(changes: Partial<FramePlayerState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
