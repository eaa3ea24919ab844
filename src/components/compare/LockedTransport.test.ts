import { createTimeline } from '@/domain/compare/timeline';
import { FakeVideoPlayback } from '@dev/fakes/FakeVideoPlayback';
import { createTestClip } from '@dev/testing/videos/createTestClip';

import { LockedTransport } from './LockedTransport';
import { FramePlayer } from '../player/FramePlayer';

async function createLockedPlayers(clipOptions, anchorFrameIndexes = [0, 0]) {
  const clips = clipOptions.map((options) => createTestClip(options));
  const videoPlayback = new FakeVideoPlayback();
  const files = { getSizeBytes: async () => 1, getUri: (path) => path };
  const players = clips.map(
    ({ frameTable }, index) =>
      new FramePlayer(
        { files, videoPlayback },
        { path: 'clip.mp4', frameTable, initialFrameIndex: anchorFrameIndexes[index] },
      ),
  );
  await Promise.all(players.map((player) => player.open()));
  return {
    transport: new LockedTransport(createTimeline(clips, anchorFrameIndexes), players),
    players,
    videoPlayers: videoPlayback.players,
    getFrameIndexes: () => players.map((player) => player.getState().frameIndex),
  };
}

it('aligns both players exactly on pause', async () => {
  const { transport, videoPlayers, getFrameIndexes } = await createLockedPlayers([
    { fps: 60 },
    { fps: 120 },
  ]);
  transport.play();
  jest.advanceTimersByTime(500);
  videoPlayers[1].timeMs += 40;

  transport.pause();

  expect(getFrameIndexes()).toEqual([30, 60]);
});

it('keeps the paused frame of the slower clip when the nearest step precedes it', async () => {
  const { transport, videoPlayers, getFrameIndexes } = await createLockedPlayers([
    { fps: 30 },
    { fps: 100 },
  ]);
  transport.play();
  videoPlayers[0].timeMs = 40;

  transport.pause();

  expect(getFrameIndexes()).toEqual([1, 4]);
});

it.each([
  [-300, 1.3],
  [-40, 1],
  [300, 0.7],
])('responds to a drift of %d ms with a rate of %d', async (driftMs, expectedRate) => {
  const { transport, videoPlayers } = await createLockedPlayers([{ fps: 50 }, { fps: 50 }]);
  transport.play();
  videoPlayers[1].timeMs += driftMs;

  jest.advanceTimersByTime(500);

  expect(videoPlayers[1].rate).toBeCloseTo(expectedRate);
});

it('removes a drift without a seek, and then restores the rate', async () => {
  const { transport, videoPlayers } = await createLockedPlayers([{}, {}]);
  transport.play();
  videoPlayers[1].timeMs -= 300;
  videoPlayers[1].seekTargetsMs.length = 0;

  jest.advanceTimersByTime(3000);

  expect(videoPlayers[1]).toMatchObject({ rate: 1, seekTargetsMs: [] });
  expect(Math.abs(videoPlayers[1].timeMs - videoPlayers[0].timeMs)).toBeLessThan(90);
});

it('does not treat the frame interval of the slower clip as drift', async () => {
  const { transport, videoPlayers } = await createLockedPlayers([{ fps: 15 }, { fps: 240 }]);
  transport.setSpeed(0.25);
  transport.play();
  const play = jest.spyOn(videoPlayers[1], 'play');

  jest.advanceTimersByTime(8000);

  expect(play).not.toHaveBeenCalled();
});

it.each([
  [
    [1, 8],
    [1, 8],
  ],
  [
    [8, 8],
    [1, 1],
  ],
  [
    [1, 32],
    [0.5, 16],
  ],
])('plays slowMotionFactors %j at rates %j', async (factors, expectedRates) => {
  const { transport, videoPlayers } = await createLockedPlayers(
    factors.map((slowMotionFactor) => ({ slowMotionFactor })),
  );

  transport.play();

  expect(videoPlayers.map(({ rate }) => rate)).toEqual(expectedRates);
});

it('keeps playing the longer clip after the shorter one ends', async () => {
  const { transport, videoPlayers, getFrameIndexes } = await createLockedPlayers([
    { frameCount: 30 },
    {},
  ]);
  transport.play();
  jest.advanceTimersByTime(500);

  videoPlayers[0].options.onEnd();
  jest.advanceTimersByTime(500);

  expect(getFrameIndexes()).toEqual([29, 60]);
});

it.each([
  [900, 0],
  [1100, 1],
])(
  'after %d ms, plays a clip that begins at 1000 ms at rate %d',
  async (durationMs, expectedRate) => {
    const { transport, videoPlayers } = await createLockedPlayers([{}, {}], [0, 60]);
    transport.seekToFrame(0);

    transport.play();
    jest.advanceTimersByTime(durationMs);

    expect(videoPlayers[0].rate).toBe(expectedRate);
  },
);

it('pauses once the system has paused both players', async () => {
  const { transport, players } = await createLockedPlayers([{}, {}]);
  transport.play();
  jest.advanceTimersByTime(500);

  players.forEach((player) => player.pause());
  jest.advanceTimersByTime(100);

  expect(transport.getState()).toMatchObject({ isPlaying: false, frameIndex: 30 });
});

it('stops on the last step when both clips end together', async () => {
  const { transport, videoPlayers, getFrameIndexes } = await createLockedPlayers([
    { fps: 60, frameCount: 30 },
    { fps: 120, frameCount: 60 },
  ]);
  transport.play();
  jest.advanceTimersByTime(500);

  videoPlayers.forEach(({ options }) => options.onEnd());
  jest.advanceTimersByTime(100);

  expect(getFrameIndexes()).toEqual([29, 59]);
});

it('follows the ready player while the other one is loading', async () => {
  const { transport, players } = await createLockedPlayers([{}, {}]);
  players[0].close();

  transport.play();
  jest.advanceTimersByTime(2000);
  transport.pause();

  expect(transport.getState().frameIndex).toBe(120);
});

it('starts a player at the current time once it has loaded', async () => {
  const { transport, players } = await createLockedPlayers([{}, {}]);
  players[0].close();
  transport.play();
  jest.advanceTimersByTime(2000);

  await players[0].open();
  jest.advanceTimersByTime(15);

  expect(players[0].getState()).toMatchObject({ isPlaying: true, frameIndex: 120 });
});

it('replays the shorter clip if only the unplayable clip has frames left', async () => {
  const { transport, videoPlayers } = await createLockedPlayers([{ frameCount: 30 }, {}]);
  videoPlayers[1].options.onError();
  transport.seekToFrame(29);

  transport.play();

  expect(transport.getState()).toMatchObject({ isPlaying: true, frameIndex: 0 });
});
