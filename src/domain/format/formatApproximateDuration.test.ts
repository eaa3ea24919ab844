import { formatApproximateDuration } from './formatApproximateDuration';

it.each([
  [59, '59 s'],
  [60, '1 min'],
  [170, '3 min'],
  [3590, '1 h'],
  [3960, '1 h 6 min'],
])('formats %i seconds as %s', (durationSec, expected) => {
  expect(formatApproximateDuration(durationSec)).toBe(expected);
});
