import { clamp } from '@/domain/clamp';
import { mapPair, type Pair } from '@/domain/compare/pair';
import {
  getTimelineTimeMs,
  getTrackFrameIndex,
  isTrackActive,
  type Timeline,
  type Track,
} from '@/domain/compare/timeline';
import { getLocalFrameIntervalMs, getNearestFrameIndex } from '@/domain/timing/frameTable';
import type { FrameTable } from '@/domain/video/types';

import type { Transport, TransportState } from '../player/Transport';

const SYNC_INTERVAL_MS = 33;
/** A correction is a visible seek, so drift is checked about once a second. */
const SYNCS_PER_DRIFT_CHECK = 30;
/** In wall time. A smaller difference can be the delay between the players' time updates. */
const MAX_DRIFT_MS = 70;
/** The limit of expo-video's playbackRate. */
const MAX_PLAYER_SPEED = 16;

type TrackPlayer = { track: Track; player: Transport };

function getPlayerTimeMs({ track, player }: TrackPlayer): number {
  return getTimelineTimeMs(track, track.frameTable[player.getState().frameIndex]);
}

function hasDrifted({ track, player }: TrackPlayer, timelineTimeMs: number): boolean {
  const { frameTable } = track;
  const { frameIndex, speed } = player.getState();
  const driftMs = Math.abs(
    frameTable[frameIndex] - frameTable[getTrackFrameIndex(track, timelineTimeMs)],
  );
  return driftMs > MAX_DRIFT_MS * speed + getLocalFrameIntervalMs(frameTable, frameIndex);
}

/**
 * Drives two players from one timeline. While paused, both follow its step. While playing, the
 * timeline follows the reference player, and the other player is corrected to it.
 */
export class LockedTransport implements Transport {
  readonly frameTable: FrameTable;
  private state: TransportState;
  private readonly listeners = new Set<() => void>();
  private readonly trackPlayers: Pair<TrackPlayer>;
  /** Undefined while paused. */
  private reference: TrackPlayer | undefined;
  private syncTimer: ReturnType<typeof setInterval> | undefined;

  /** Starts at timeline time 0, so `players` must be paused on the timeline's anchor frames. */
  constructor(
    readonly timeline: Timeline,
    players: Pair<Transport>,
    speed = 1,
  ) {
    this.frameTable = timeline.stepTimesMs;
    this.trackPlayers = mapPair(players, (player, index) => ({
      player,
      track: timeline.tracks[index],
    }));
    this.state = { frameIndex: getNearestFrameIndex(this.frameTable, 0), isPlaying: false, speed };
  }

  getState(): TransportState {
    return this.state;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns false if a player has been moved off the current step by its own controls. */
  arePlayersAligned(): boolean {
    return this.trackPlayers.every(
      ({ track, player }) =>
        player.getState().frameIndex === getTrackFrameIndex(track, this.getTimeMs()),
    );
  }

  seekToFrame(frameIndex: number): void {
    clearInterval(this.syncTimer);
    this.reference = undefined;
    this.updateState({
      frameIndex: clamp(frameIndex, 0, this.frameTable.length - 1),
      isPlaying: false,
    });

    for (const { track, player } of this.trackPlayers) {
      const targetIndex = getTrackFrameIndex(track, this.getTimeMs());
      const playerState = player.getState();
      if (playerState.isPlaying || playerState.frameIndex !== targetIndex)
        player.seekToFrame(targetIndex);
    }
  }

  setScrubbing(isScrubbing: boolean): void {
    if (isScrubbing) this.pause();
    this.trackPlayers.forEach(({ player }) => player.setScrubbing(isScrubbing));
  }

  play(): void {
    if (this.state.isPlaying) return;
    this.applySpeed();
    for (const { track, player } of this.trackPlayers) {
      if (isTrackActive(track, this.getTimeMs())) player.play();
    }
    this.reference = this.findPlayingPlayer();
    if (!this.reference) return;

    let syncCount = 0;
    this.syncTimer = setInterval(() => {
      syncCount += 1;
      this.synchronizePlayers(syncCount % SYNCS_PER_DRIFT_CHECK === 0);
    }, SYNC_INTERVAL_MS);
    this.updateState({ isPlaying: true });
  }

  pause(): void {
    if (!this.reference) return;
    this.reference.player.pause();
    this.seekToFrame(getNearestFrameIndex(this.frameTable, getPlayerTimeMs(this.reference)));
  }

  setSpeed(speed: number): void {
    this.updateState({ speed });
    this.applySpeed();
  }

  private getTimeMs(): number {
    return this.frameTable[this.state.frameIndex];
  }

  private findPlayingPlayer(): TrackPlayer | undefined {
    return this.trackPlayers.find(({ player }) => player.getState().isPlaying);
  }

  private applySpeed(): void {
    const maxSpeeds = this.timeline.tracks.map(({ timeScale }) => MAX_PLAYER_SPEED / timeScale);
    const speed = Math.min(this.state.speed, ...maxSpeeds);
    this.trackPlayers.forEach(({ track, player }) => player.setSpeed(speed * track.timeScale));
  }

  private synchronizePlayers(shouldCorrectDrift: boolean): void {
    const reference = this.findPlayingPlayer();
    if (!reference) {
      this.pause();
      return;
    }
    this.reference = reference;
    const timeMs = getPlayerTimeMs(reference);
    this.updateState({ frameIndex: getNearestFrameIndex(this.frameTable, timeMs) });

    for (const trackPlayer of this.trackPlayers) {
      const { track, player } = trackPlayer;
      const { isPlaying, frameIndex } = player.getState();
      const isWaitingToStart = !isPlaying && frameIndex === 0;
      const needsCorrection = isPlaying && shouldCorrectDrift && hasDrifted(trackPlayer, timeMs);
      if (isTrackActive(track, timeMs) && (isWaitingToStart || needsCorrection)) {
        player.seekToFrame(getTrackFrameIndex(track, timeMs));
        player.play();
      }
    }
  }

  private updateState(changes: Partial<TransportState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
