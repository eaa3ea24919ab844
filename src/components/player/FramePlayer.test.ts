import { createTestServices } from '@dev/testing/createTestServices';

import { FramePlayer } from './FramePlayer';
import { stepFrames } from './Transport';

const FRAME_TABLE = Array.from({ length: 100 }, (_, index) => index * 20);

async function createPlayer() {
  const services = createTestServices();
  await services.files.appendBytes('clip.mp4', new Uint8Array(1));
  const player = new FramePlayer(services, { path: 'clip.mp4', frameTable: FRAME_TABLE });
  return { services, player };
}

async function openPlayer() {
  const { services, player } = await createPlayer();
  await player.open();
  return { player, videoPlayer: services.videoPlayback.players[0] };
}

it('seeks to the frame chosen during loading once the video is ready', async () => {
  const { services, player } = await createPlayer();

  const opening = player.open();
  player.seekToFrame(5);
  await opening;

  expect(services.videoPlayback.players[0].seekTargetsMs).toEqual([110]);
});

it.each([
  [-1, 0],
  [100, 99],
])('clamps frameIndex %d to %d', async (frameIndex, expectedIndex) => {
  const { player } = await openPlayer();

  player.seekToFrame(frameIndex);

  expect(player.getState().frameIndex).toBe(expectedIndex);
});

it('ignores the time that a paused video reports', async () => {
  const { player, videoPlayer } = await openPlayer();
  player.seekToFrame(5);

  videoPlayer.options.onTimeUpdate(1000);

  expect(player.getState().frameIndex).toBe(5);
});

it('coalesces the seeks of a scrub, and repeats the last one on release', async () => {
  const { player, videoPlayer } = await openPlayer();

  player.setScrubbing(true);
  [1, 2, 3].forEach((frameIndex) => player.seekToFrame(frameIndex));
  jest.advanceTimersByTime(200);
  player.setScrubbing(false);

  expect(videoPlayer).toMatchObject({ seekTargetsMs: [10, 70, 70], isScrubbing: false });
});

it('snaps to the displayed frame on pause', async () => {
  const { player, videoPlayer } = await openPlayer();
  player.play();
  videoPlayer.timeMs = 417;

  player.pause();

  expect(player.getState()).toMatchObject({ frameIndex: 20, isPlaying: false });
  expect(videoPlayer).toMatchObject({ timeMs: 410, rate: 0 });
});

it('steps from the displayed frame during playback', async () => {
  const { player, videoPlayer } = await openPlayer();
  player.play();
  videoPlayer.timeMs = 417;

  stepFrames(player, -1);

  expect(player.getState()).toMatchObject({ frameIndex: 19, isPlaying: false });
});

it('does not start playback when the speed changes', async () => {
  const { player, videoPlayer } = await openPlayer();

  player.setSpeed(2);

  expect(videoPlayer.rate).toBe(0);
});

it('changes the rate during playback', async () => {
  const { player, videoPlayer } = await openPlayer();
  player.play();

  player.setSpeed(0.25);

  expect(videoPlayer.rate).toBe(0.25);
});

it.each([
  ['onEnd', { isPlaying: false, frameIndex: 99 }],
  ['onInterruption', { isPlaying: false, frameIndex: 0 }],
  ['onError', { isPlaying: false, status: 'unplayable' }],
] as const)('stops playback after %s', async (eventName, expectedState) => {
  const { player, videoPlayer } = await openPlayer();
  player.play();

  videoPlayer.options[eventName]();

  expect(player.getState()).toMatchObject(expectedState);
});

it('does not call a released video player', async () => {
  const { player, videoPlayer } = await openPlayer();
  player.close();

  player.seekToFrame(5);

  expect(videoPlayer).toMatchObject({ isReleased: true, seekTargetsMs: [10] });
});

it('creates no video player if it is closed while opening', async () => {
  const { services, player } = await createPlayer();

  const opening = player.open();
  player.close();
  await opening;

  expect(services.videoPlayback.players).toEqual([]);
});
