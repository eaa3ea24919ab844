import * as fc from 'fast-check';

const FRAME_RATES = [24, 30_000 / 1001, 30, 50, 60_000 / 1001, 60, 120, 240, 480];

/** Timestamps at a standard rate with dropped frames, from anywhere in a long clip. */
const regularTimestamps = fc
  .tuple(
    fc.constantFrom(...FRAME_RATES),
    fc.nat(1_000_000),
    fc.uniqueArray(fc.nat(12), { minLength: 2 }),
  )
  .map(([fps, firstIndex, offsets]) =>
    offsets.map((offset) => ((firstIndex + offset) * 1000) / fps).sort((a, b) => a - b),
  );

/** Timestamps with arbitrary intervals from 2 to 100 ms. */
const irregularTimestamps = fc
  .array(fc.integer({ min: 2000, max: 100_000 }), { minLength: 2 })
  .map((intervalsUs) => {
    let timestampUs = 0;
    return intervalsUs.map((intervalUs) => (timestampUs += intervalUs) / 1000);
  });

/** A frame table and the index of one of its frames. */
export const frameArbitrary = fc
  .oneof(regularTimestamps, irregularTimestamps)
  .chain((frameTable) =>
    fc.nat(frameTable.length - 1).map((frameIndex) => ({ frameTable, frameIndex })),
  );
