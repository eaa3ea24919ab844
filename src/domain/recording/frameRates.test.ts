import { type FrameRate, selectFrameRate } from './frameRates';

it.each<[FrameRate[], FrameRate, FrameRate]>([
  [[30, 60, 120, 240], 60, 60],
  [[30, 60], 240, 60],
  [[30, 120], 60, 30],
  [[60, 120], 30, 60],
  [[], 60, 30],
])(
  'selects from %j for a preferred rate of %i the rate %i',
  (supportedRates, preferredRate, expected) => {
    expect(selectFrameRate(supportedRates, preferredRate)).toBe(expected);
  },
);
