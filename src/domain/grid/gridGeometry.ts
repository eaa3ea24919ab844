import { clamp } from '../clamp';
import type { Column } from '../sheets/types';

export const ROW_HEIGHT = 44;

/** A wider pinned column would leave too little room for the columns that scroll. */
const MAX_PINNED_WIDTH_RATIO = 0.4;

/** `end` is exclusive. */
export type IndexRange = { start: number; end: number };

/** An interval on one axis, in points. */
export type Span = { offset: number; length: number };

/** Intersects no row and no column. */
export const EMPTY_SPAN: Span = { offset: 0, length: 0 };

/** A column and its horizontal position within its pane. */
export type ColumnFrame = { column: Column; left: number; width: number };

export type ColumnFrames = { pinned: ColumnFrame[]; scrolling: ColumnFrame[] };

type ColumnFrameOptions = { isFirstColumnPinned: boolean; fontScale: number; windowWidth: number };

function createPaneFrames(
  columns: readonly Column[],
  fontScale: number,
  maxWidth = Infinity,
): ColumnFrame[] {
  let left = 0;
  return columns.map((column) => {
    const frame = { column, left, width: Math.round(Math.min(column.width * fontScale, maxWidth)) };
    left += frame.width;
    return frame;
  });
}

export function createColumnFrames(
  columns: readonly Column[],
  { isFirstColumnPinned, fontScale, windowWidth }: ColumnFrameOptions,
): ColumnFrames {
  const pinnedCount = isFirstColumnPinned ? 1 : 0;
  const maxPinnedWidth = windowWidth * MAX_PINNED_WIDTH_RATIO;
  return {
    pinned: createPaneFrames(columns.slice(0, pinnedCount), fontScale, maxPinnedWidth),
    scrolling: createPaneFrames(columns.slice(pinnedCount), fontScale),
  };
}

/** Returns the interval that consecutive `frames` cover. */
export function getFramesSpan(frames: readonly ColumnFrame[]): Span {
  if (frames.length === 0) return EMPTY_SPAN;
  const lastFrame = frames[frames.length - 1];
  return { offset: frames[0].left, length: lastFrame.left + lastFrame.width - frames[0].left };
}

export function extendSpan({ offset, length }: Span, before: number, after: number): Span {
  return { offset: offset - before, length: before + length + after };
}

export function intersectSpans(first: Span, second: Span): Span {
  const offset = Math.max(first.offset, second.offset);
  const end = Math.min(first.offset + first.length, second.offset + second.length);
  return end > offset ? { offset, length: end - offset } : EMPTY_SPAN;
}

export function containsIndex({ start, end }: IndexRange, index: number): boolean {
  return index >= start && index < end;
}

/** Returns the rows that intersect `span`. */
export function getRowRange({ offset, length }: Span, rowCount: number): IndexRange {
  const clampIndex = (index: number): number => clamp(index, 0, rowCount);
  return {
    start: clampIndex(Math.floor(offset / ROW_HEIGHT)),
    end: clampIndex(Math.ceil((offset + length) / ROW_HEIGHT)),
  };
}

/** Binary search: counts the leading frames for which `predicate` is true. */
function countLeadingFrames(
  frames: readonly ColumnFrame[],
  predicate: (frame: ColumnFrame) => boolean,
): number {
  let low = 0;
  let high = frames.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(frames[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the frames that intersect `span`. */
export function getFrameRange(
  { offset, length }: Span,
  frames: readonly ColumnFrame[],
): IndexRange {
  return {
    start: countLeadingFrames(frames, (frame) => frame.left + frame.width <= offset),
    end: countLeadingFrames(frames, (frame) => frame.left < offset + length),
  };
}

/** Extends `range` by at least half a block on each side, to multiples of `blockSize`. */
export function extendToBlocks({ start, end }: IndexRange, blockSize: number): IndexRange {
  return {
    start: Math.max(0, Math.floor(start / blockSize - 0.5)) * blockSize,
    end: Math.ceil(end / blockSize + 0.5) * blockSize,
  };
}

/**
 * Returns the scroll offset that shows `target`. A target within one viewport of the edge moves
 * in by the shortest distance; a more distant one is centered.
 */
export function getRevealOffset(target: Span, viewport: Span, contentLength: number): number {
  const minOffset = target.offset + target.length - viewport.length;
  const nearestOffset = Math.min(target.offset, Math.max(minOffset, viewport.offset));
  const isDistant = Math.abs(nearestOffset - viewport.offset) > viewport.length;
  const centeredOffset = Math.min(target.offset, (minOffset + target.offset) / 2);
  const maxOffset = contentLength - viewport.length;
  return Math.max(0, Math.min(maxOffset, isDistant ? centeredOffset : nearestOffset));
}
