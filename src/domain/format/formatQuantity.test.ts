import { formatBytes, formatCount } from './formatQuantity';

it.each([
  [0, '0 rows'],
  [1, '1 row'],
  [5000, '5,000 rows'],
])('formats count %d as %s', (count, expected) => {
  expect(formatCount(count, 'row')).toBe(expected);
});

it.each([
  [0, '0 KB'],
  [999_600, '1 MB'],
  [260_000_000, '260 MB'],
  [1_840_000_000, '1.8 GB'],
  [50_000_000_000, '50 GB'],
])('formats sizeBytes %d as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});
