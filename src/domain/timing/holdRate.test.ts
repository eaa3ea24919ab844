import { calculateHoldRate } from './holdRate';

it.each([
  ['starts at 8 frames per second', 0, 20, 8],
  ['doubles after 600 ms', 600, 20, 16],
  ['stops at half speed for 50 fps', 10_000, 20, 25],
  ['stops at half speed for 250 fps', 10_000, 4, 125],
])('%s', (_case, holdDurationMs, frameIntervalMs, expectedRate) => {
  expect(calculateHoldRate(holdDurationMs, frameIntervalMs)).toBe(expectedRate);
});
