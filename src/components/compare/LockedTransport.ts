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

import type { FramePlayer } from '../player/FramePlayer';
import { isOnLastFrame, type Transport, type TransportState } from '../player/Transport';

const SYNC_INTERVAL_MS = 33;
const SYNCS_PER_DRIFT_CHECK = 15;
/** In wall time. A smaller difference can be the delay between the players' time updates. */
const MAX_DRIFT_MS = 70;
/** The wall time in which a corrected speed would remove the whole drift. */
const CORRECTION_DURATION_MS = 1000;
const MAX_SPEED_CORRECTION = 0.5;
/** The limit of expo-video's playbackRate. */
const MAX_PLAYER_SPEED = 16;

type TrackPlayer = { track: Track; player: FramePlayer };

function getPlayerTimeMs({ track, player }: TrackPlayer): number {
  return getTimelineTimeMs(track, track.frameTable[player.getState().frameIndex]);
}

/** Returns the resolution of getPlayerTimeMs. */
function getFrameIntervalMs({ track, player }: TrackPlayer): number {
  return getLocalFrameIntervalMs(track.frameTable, player.getState().frameIndex) / track.timeScale;
}

function canPlay({ track, player }: TrackPlayer, timelineTimeMs: number): boolean {
  return player.getState().status === 'ready' && isTrackActive(track, timelineTimeMs);
}

/** Returns the factor on the speed of `follower` that brings it back to `reference`. */
function calculateSpeedCorrection(
  follower: TrackPlayer,
  reference: TrackPlayer,
  speed: number,
): number {
  const lagMs = getPlayerTimeMs(reference) - getPlayerTimeMs(follower);
  const resolutionMs = Math.max(getFrameIntervalMs(reference), getFrameIntervalMs(follower));
  if (Math.abs(lagMs) <= MAX_DRIFT_MS * speed + resolutionMs) return 1;
  const correction = lagMs / (CORRECTION_DURATION_MS * speed);
  return 1 + clamp(correction, -MAX_SPEED_CORRECTION, MAX_SPEED_CORRECTION);
}

/**
 * Drives two players from one timeline. While paused, both follow its step. While playing, the
 * timeline follows the reference player, and the other player is corrected to it through its
 * speed. A seek would leave that player behind again, by the time that the seek takes.
 */
export class LockedTransport implements Transport {
  readonly frameTable: FrameTable;
  private state: TransportState;
  private readonly listeners = new Set<() => void>();
  private readonly trackPlayers: Pair<TrackPlayer>;
  /** Undefined while paused. */
  private reference: TrackPlayer | undefined;
  /** The players that could not start with playback: they are loading, or their clip begins later. */
  private readonly pendingPlayers = new Set<TrackPlayer>();
  private syncTimer: ReturnType<typeof setInterval> | undefined;

  /** Starts at timeline time 0, so `players` must be paused on the timeline's anchor frames. */
  constructor(
    readonly timeline: Timeline,
    players: Pair<FramePlayer>,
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
    this.pendingPlayers.clear();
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

  /** If neither player can play from the current step, starts from the first step where one can. */
  play(): void {
    if (this.state.isPlaying) return;
    if (!this.canPlayAtTime(this.getTimeMs())) {
      const stepIndex = this.frameTable.findIndex((timeMs) => this.canPlayAtTime(timeMs));
      if (stepIndex === -1) return;
      this.seekToFrame(stepIndex);
    }

    for (const trackPlayer of this.trackPlayers) {
      this.applySpeed(trackPlayer);
      if (canPlay(trackPlayer, this.getTimeMs())) trackPlayer.player.play();
      else this.pendingPlayers.add(trackPlayer);
    }
    this.reference = this.findPlayingPlayer();

    let syncCount = 0;
    this.syncTimer = setInterval(() => {
      syncCount += 1;
      this.synchronizePlayers(syncCount % SYNCS_PER_DRIFT_CHECK === 0);
    }, SYNC_INTERVAL_MS);
    this.updateState({ isPlaying: true });
  }

  pause(): void {
    if (!this.reference) return;
    const { track, player } = this.reference;
    player.pause();
    const stepIndex = getNearestFrameIndex(this.frameTable, getPlayerTimeMs(this.reference));
    // A frame of the slower clip can begin between two steps, and only the later one displays it.
    const isBeforeFrame =
      getTrackFrameIndex(track, this.frameTable[stepIndex]) < player.getState().frameIndex;
    this.seekToFrame(isBeforeFrame ? stepIndex + 1 : stepIndex);
  }

  setSpeed(speed: number): void {
    this.updateState({ speed });
    this.trackPlayers.forEach((trackPlayer) => this.applySpeed(trackPlayer));
  }

  private getTimeMs(): number {
    return this.frameTable[this.state.frameIndex];
  }

  private canPlayAtTime(timeMs: number): boolean {
    return this.trackPlayers.some((trackPlayer) => canPlay(trackPlayer, timeMs));
  }

  private findPlayingPlayer(): TrackPlayer | undefined {
    return this.trackPlayers.find(({ player }) => player.getState().isPlaying);
  }

  /** Returns the chosen speed, limited to what both players support. */
  private getTimelineSpeed(): number {
    const maxSpeeds = this.timeline.tracks.map(({ timeScale }) => MAX_PLAYER_SPEED / timeScale);
    return Math.min(this.state.speed, ...maxSpeeds);
  }

  private applySpeed({ track, player }: TrackPlayer, correction = 1): void {
    const speed = Math.min(
      this.getTimelineSpeed() * track.timeScale * correction,
      MAX_PLAYER_SPEED,
    );
    if (speed !== player.getState().speed) player.setSpeed(speed);
  }

  private synchronizePlayers(shouldCorrectDrift: boolean): void {
    const reference = this.findPlayingPlayer();
    if (!reference) {
      const haveBothEnded = this.trackPlayers.every(({ player }) => isOnLastFrame(player));
      if (haveBothEnded) this.seekToFrame(this.frameTable.length - 1);
      else this.pause();
      return;
    }
    this.reference = reference;
    const timeMs = getPlayerTimeMs(reference);
    this.updateState({ frameIndex: getNearestFrameIndex(this.frameTable, timeMs) });
    this.startPendingPlayers(timeMs);
    if (shouldCorrectDrift) this.correctDrift(reference);
  }

  private startPendingPlayers(timeMs: number): void {
    for (const trackPlayer of this.pendingPlayers) {
      if (!canPlay(trackPlayer, timeMs)) continue;
      this.pendingPlayers.delete(trackPlayer);
      trackPlayer.player.seekToFrame(getTrackFrameIndex(trackPlayer.track, timeMs));
      trackPlayer.player.play();
    }
  }

  /** Also resets `reference`, which may have been corrected before the other clip ended. */
  private correctDrift(reference: TrackPlayer): void {
    const speed = this.getTimelineSpeed();
    for (const trackPlayer of this.trackPlayers) {
      if (!trackPlayer.player.getState().isPlaying) continue;
      this.applySpeed(trackPlayer, calculateSpeedCorrection(trackPlayer, reference, speed));
    }
  }

  private updateState(changes: Partial<TransportState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
