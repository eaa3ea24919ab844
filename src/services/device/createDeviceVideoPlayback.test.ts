import { EventEmitter } from 'node:events';

import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { createDeviceVideoPlayback } from './createDeviceVideoPlayback';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

function createPlayer() {
  const events = new EventEmitter();
  const nativePlayer = {
    duration: 4,
    currentTime: 0,
    playing: false,
    status: 'readyToPlay',
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    addListener(eventName: string, listener: () => void) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };
  jest.mocked(createVideoPlayer).mockReturnValue(nativePlayer as unknown as VideoPlayer);
  const listeners = {
    onReady: jest.fn(),
    onError: jest.fn(),
    onTimeUpdate: jest.fn(),
    onEnd: jest.fn(),
    onInterruption: jest.fn(),
  };
  const player = createDeviceVideoPlayback().createPlayer({
    uri: 'file:///clip.mp4',
    isMuted: true,
    ...listeners,
  });
  return { player, nativePlayer, events, listeners };
}

it("uses the platform's seek rule", () => {
  const expectedRule = Platform.select({ ios: 'lastAtOrBefore', android: 'firstAtOrAfter' });

  expect(createDeviceVideoPlayback().seekRule).toBe(expectedRule);
});

it('seeks in seconds', () => {
  const { player, nativePlayer } = createPlayer();

  player.seekTo(1250);

  expect(nativePlayer).toMatchObject({ currentTime: 1.25 });
});

it('precedes the first seek after playback with another target on Android only', () => {
  const { player, nativePlayer } = createPlayer();
  const targetsSec: number[] = [];
  Object.defineProperty(nativePlayer, 'currentTime', {
    set: (timeSec) => targetsSec.push(timeSec),
  });
  player.play(1);
  player.pause();

  player.seekTo(1250);
  player.seekTo(2000);

  expect(targetsSec).toEqual(Platform.select({ ios: [1.25, 2], android: [1.251, 1.25, 2] }));
});

it('requests 30 time updates per second of wall time at a rate of 0.25', () => {
  const { player, nativePlayer } = createPlayer();

  player.play(0.25);

  expect(nativePlayer).toMatchObject({
    timeUpdateEventInterval: Platform.select({ ios: 1 / 120, android: 1 / 30 }),
  });
});

it('repeats a clamped seek once the duration has grown', () => {
  const { player, nativePlayer } = createPlayer();
  player.seekTo(4010);

  Object.assign(nativePlayer, { currentTime: 4, duration: 4.02 });
  jest.advanceTimersByTime(100);

  expect(nativePlayer.currentTime).toBe(4.01);
});

it('does not repeat a clamped seek after a later seek', () => {
  const { player, nativePlayer } = createPlayer();
  player.seekTo(4010);
  player.seekTo(1000);

  nativePlayer.duration = 4.02;
  jest.advanceTimersByTime(100);

  expect(nativePlayer.currentTime).toBe(1);
});

it('reports time updates in milliseconds', () => {
  const { events, listeners } = createPlayer();

  events.emit('timeUpdate', { currentTime: 1.25 });

  expect(listeners.onTimeUpdate).toHaveBeenCalledWith(1250);
});

it('reports only the first readyToPlay status', () => {
  const { events, listeners } = createPlayer();

  for (const status of ['readyToPlay', 'loading', 'readyToPlay'])
    events.emit('statusChange', { status });

  expect(listeners.onReady).toHaveBeenCalledTimes(1);
});

it('reports an error status', () => {
  const { events, listeners } = createPlayer();

  events.emit('statusChange', { status: 'error' });

  expect(listeners.onError).toHaveBeenCalledTimes(1);
});

it.each([
  ['reports a lasting stop', { playing: false, status: 'readyToPlay' }, 1],
  ['does not report buffering', { playing: false, status: 'loading' }, 0],
  ['does not report a stop that has ended', { playing: true, status: 'readyToPlay' }, 0],
])('%s as an interruption', (_case, nativeState, expectedCallCount) => {
  const { nativePlayer, events, listeners } = createPlayer();

  events.emit('playingChange', { isPlaying: false });
  Object.assign(nativePlayer, nativeState);
  jest.advanceTimersByTime(500);

  expect(listeners.onInterruption).toHaveBeenCalledTimes(expectedCallCount);
});

it('leaves no listener or timer after release', () => {
  const { player, nativePlayer, events } = createPlayer();
  events.emit('playingChange', { isPlaying: false });
  player.seekTo(4010);

  player.release();

  expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  expect(events.eventNames()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});
