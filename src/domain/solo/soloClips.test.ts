import { findClipsToCompare } from './soloClips';

it.each([
  [
    [4500, 4300, 4400],
    [1, 2],
  ],
  [
    [4500, 4400, 4300],
    [2, 1],
  ],
  [
    [null, null, null],
    [0, 2],
  ],
  [[4500], undefined],
  [[], undefined],
])('pairs the clips with times %j by the indexes %j', (timesMs, expected) => {
  const clips = timesMs.map((winningTimeMs, index) => ({ winningTimeMs, index }));

  expect(findClipsToCompare(clips)?.map((clip) => clip.index)).toEqual(expected);
});
