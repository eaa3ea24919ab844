import { formatDuration, formatGap, formatTime } from './formatTime';

it.each([
  [0, '0:00.000'],
  [16.667, '0:00.017'],
  [12_340, '0:12.340'],
  [59_999.6, '1:00.000'],
  [3_599_999, '59:59.999'],
  [3_723_456, '1:02:03.456'],
  [-1000, '-0:01.000'],
  [-0.2, '0:00.000'],
])('formats timeMs %d as %s', (timeMs, expected) => {
  expect(formatTime(timeMs)).toBe(expected);
});

it.each([
  [0, '+0.000'],
  [560, '+0.560'],
  [-125, '-0.125'],
  [62_300, '+1:02.300'],
])('formats gapMs %d as %s', (gapMs, expected) => {
  expect(formatGap(gapMs)).toBe(expected);
});

it('truncates a duration to whole seconds', () => {
  expect(formatDuration(15_999)).toBe('0:15');
});
