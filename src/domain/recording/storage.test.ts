import { estimateRecordableSec, getStorageLevel } from './storage';

it.each([
  [500_000_000, 'sufficient'],
  [499_999_999, 'low'],
  [120_000_000, 'low'],
  [119_999_999, 'full'],
  [0, 'full'],
])('classifies %i free bytes as %s', (freeBytes, expected) => {
  expect(getStorageLevel(freeBytes)).toBe(expected);
});

it.each([
  [400_000_000, 100],
  [50_000_000, 0],
])('estimates that %i free bytes hold %i s at 60 fps', (freeBytes, expected) => {
  expect(estimateRecordableSec(freeBytes, 60)).toBe(expected);
});
