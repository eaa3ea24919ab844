import type { VideoPlayback, VideoPlayer, VideoPlayerOptions } from '@/services/VideoPlayback';

const TIME_UPDATE_INTERVAL_MS = 20;

/** Plays on timers and displays nothing. A test raises other events through `options`. */
export class FakeVideoPlayer implements VideoPlayer {
  readonly view = null;
  readonly seekTargetsMs: number[] = [];
  timeMs = 0;
  /** 0 while paused. */
  rate = 0;
  isScrubbing = false;
  isReleased = false;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(readonly options: VideoPlayerOptions) {}

  getTimeMs(): number {
    this.assertNotReleased();
    return this.timeMs;
  }

  seekTo(timeMs: number): void {
    this.assertNotReleased();
    this.timeMs = timeMs;
    this.seekTargetsMs.push(timeMs);
  }

  play(rate: number): void {
    this.pause();
    this.rate = rate;
    this.timer = setInterval(() => {
      this.timeMs += TIME_UPDATE_INTERVAL_MS * rate;
      this.options.onTimeUpdate(this.timeMs);
    }, TIME_UPDATE_INTERVAL_MS);
  }

  pause(): void {
    this.assertNotReleased();
    this.rate = 0;
    clearInterval(this.timer);
  }

  setScrubbing(isEnabled: boolean): void {
    this.assertNotReleased();
    this.isScrubbing = isEnabled;
  }

  release(): void {
    this.pause();
    this.isReleased = true;
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error(`the player for ${this.options.uri} has been released`);
  }
}

export class FakeVideoPlayback implements VideoPlayback {
  readonly seekRule = 'lastAtOrBefore';
  /** Every player, in creation order. */
  readonly players: FakeVideoPlayer[] = [];

  createPlayer(options: VideoPlayerOptions): FakeVideoPlayer {
    const player = new FakeVideoPlayer(options);
    this.players.push(player);
    Promise.resolve().then(() => {
      if (!player.isReleased) options.onReady();
    });
    return player;
  }
}
