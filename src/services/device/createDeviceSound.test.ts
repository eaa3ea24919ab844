import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createDeviceSound } from './createDeviceSound';

const mockCalls: string[] = [];

jest.mock('@assets/sounds/countdown_beep.wav', () => 'countdown');
jest.mock('@assets/sounds/start_beep.wav', () => 'start');
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn((source: string) => ({
    seekTo: async (seconds: number) => mockCalls.push(`${source}.seekTo(${seconds})`),
    play: () => mockCalls.push(`${source}.play()`),
  })),
}));

beforeEach(() => jest.clearAllMocks());

it('creates each player once, and keeps the audio session active for the camera', () => {
  const sound = createDeviceSound();

  sound.loadBeeps();
  sound.loadBeeps();

  expect(jest.mocked(createAudioPlayer).mock.calls).toEqual([
    ['countdown', { keepAudioSessionActive: true }],
    ['start', { keepAudioSessionActive: true }],
  ]);
});

it('rewinds a beep before playing it', async () => {
  createDeviceSound().playBeep('start');
  await jest.advanceTimersByTimeAsync(0);

  expect(mockCalls).toEqual(['start.seekTo(0)', 'start.play()']);
});

it('sets the audio mode on Android, and leaves it to the camera on iOS', () => {
  createDeviceSound().loadBeeps();

  expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [[{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }]],
    }),
  );
});
