import * as fc from 'fast-check';

import {
  createColumnFrames,
  extendToBlocks,
  getFrameRange,
  getRevealOffset,
  getRowRange,
  intersectSpans,
} from './gridGeometry';
import { createColumn } from '../sheets/columns';

function createFrames(widths: number[], { isFirstColumnPinned = false, fontScale = 1 } = {}) {
  const columns = widths.map((width, index) =>
    createColumn({ title: 'Column', type: 'text', width }, index + 1, index),
  );
  return createColumnFrames(columns, { isFirstColumnPinned, fontScale, windowWidth: 400 });
}

describe('createColumnFrames', () => {
  it('scales widths and offsets by fontScale', () => {
    expect(createFrames([100, 80], { fontScale: 1.3 }).scrolling).toMatchObject([
      { left: 0, width: 130 },
      { left: 130, width: 104 },
    ]);
  });

  it('starts the scrolling pane at the second column if the first is pinned', () => {
    expect(createFrames([100, 80], { isFirstColumnPinned: true })).toMatchObject({
      pinned: [{ left: 0, width: 100 }],
      scrolling: [{ left: 0, width: 80 }],
    });
  });

  it('limits a pinned column to 40% of windowWidth', () => {
    expect(createFrames([320], { isFirstColumnPinned: true }).pinned[0].width).toBe(160);
  });
});

describe('getRowRange', () => {
  it.each([
    [0, 88, { start: 0, end: 2 }],
    [43, 46, { start: 0, end: 3 }],
    [-440, 528, { start: 0, end: 2 }],
    [396, 880, { start: 9, end: 10 }],
  ])('maps offset %i and length %i of 10 rows to %j', (offset, length, expectedRange) => {
    expect(getRowRange({ offset, length }, 10)).toEqual(expectedRange);
  });
});

describe('getFrameRange', () => {
  it('returns exactly the frames that intersect the span', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 64, max: 320 })),
        fc.integer({ min: -200, max: 2000 }),
        fc.integer({ min: 1, max: 1000 }),
        (widths, offset, length) => {
          const frames = createFrames(widths).scrolling;
          const { start, end } = getFrameRange({ offset, length }, frames);
          expect(frames.slice(start, end)).toEqual(
            frames.filter(({ left, width }) => left < offset + length && left + width > offset),
          );
        },
      ),
      { seed: 1 },
    );
  });
});

describe('extendToBlocks', () => {
  it.each([
    [
      { start: 0, end: 5 },
      { start: 0, end: 10 },
    ],
    [
      { start: 24, end: 36 },
      { start: 10, end: 50 },
    ],
    [
      { start: 25, end: 35 },
      { start: 20, end: 40 },
    ],
  ])('extends %j to %j for blockSize 10', (range, expectedRange) => {
    expect(extendToBlocks(range, 10)).toEqual(expectedRange);
  });
});

describe('getRevealOffset', () => {
  it.each([
    ['keeps the offset for a visible target', 1100, 40, 1000],
    ['aligns a preceding target with the start', 980, 40, 980],
    ['aligns a following target with the end', 1400, 40, 1040],
    ['centers a distant target', 5000, 40, 4820],
    ['shows the start of a target longer than the viewport', 1200, 600, 1200],
    ['stops at the start of the content', 0, 40, 0],
    ['stops at the end of the content', 9960, 40, 9600],
  ])('%s', (_title, offset, length, expectedOffset) => {
    expect(getRevealOffset({ offset, length }, { offset: 1000, length: 400 }, 10_000)).toBe(
      expectedOffset,
    );
  });
});

describe('intersectSpans', () => {
  it.each([
    ['overlapping', { offset: 150, length: 100 }, { offset: 150, length: 50 }],
    ['disjoint', { offset: 210, length: 100 }, { offset: 0, length: 0 }],
  ])('intersects %s spans', (_name, span, expectedSpan) => {
    expect(intersectSpans({ offset: 100, length: 100 }, span)).toEqual(expectedSpan);
  });
});
