import { createTimeline } from '@/domain/compare/timeline';
import { FakeVideoPlayback } from '@dev/fakes/FakeVideoPlayback';
import { createTestClip } from '@dev/testing/createTestClip';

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

it.each([
  [40, 0],
  [300, 1],
])('responds to a drift of %d ms with %d seeks', async (driftMs, expectedSeekCount) => {
  const { transport, videoPlayers } = await createLockedPlayers([{}, {}]);
  transport.play();
  videoPlayers[1].timeMs += driftMs;
  videoPlayers[1].seekTargetsMs.length = 0;

  jest.advanceTimersByTime(5000);

  expect(videoPlayers[1].seekTargetsMs).toHaveLength(expectedSeekCount);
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
