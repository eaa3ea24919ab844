import { useDeferredValue, useEffect, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollViewProps,
} from 'react-native';
import {
  type default as Animated,
  type AnimatedRef,
  useAnimatedRef,
} from 'react-native-reanimated';

import {
  EMPTY_SPAN,
  extendSpan,
  getRevealOffset,
  intersectSpans,
  type Span,
} from '@/domain/grid/gridGeometry';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStableCallback } from '@/hooks/useStableCallback';

/** The grid re-renders once per this many points of scrolling. */
const STEP_LENGTH = { x: 88, y: 176 };
/** Points that stay mounted beyond each edge of the window. */
const OVERSCAN = { x: 176, y: 440 };
/** Points that are loaded ahead of the mounted ones, in the direction of the last step. */
const PREFETCH_LENGTH = 880;
/** Points beyond the viewport that have buttons, into which a screen reader can move its focus. */
const FOCUS_MARGIN = 44;
/** Scrolling counts as settled once a step takes this long, which is before a fling ends. */
const SETTLE_DELAY_MS = 120;

type ScrollAxisOptions = {
  axis: 'x' | 'y';
  contentLength: number;
  windowLength: number;
  /** Scrolled into view when its identity or the size of the viewport changes. */
  selectedSpan: Span | null;
};

export type ScrollAxis = {
  /** The window with overscan, not the viewport, so a panel or a keyboard unmounts nothing. */
  mountedSpan: Span;
  /** `mountedSpan` and the part that is prefetched. */
  loadedSpan: Span;
  /** The part of `mountedSpan` with buttons: where scrolling last settled. A fling mounts none. */
  interactiveSpan: Span;
  scrollViewProps: ScrollViewProps & { ref: AnimatedRef<Animated.ScrollView> };
  scrollToOffset(offset: number): void;
};

/** Virtualizes one axis of the grid over a native scroll view. */
export function useScrollAxis({
  axis,
  contentLength,
  windowLength,
  selectedSpan,
}: ScrollAxisOptions): ScrollAxis {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const viewportRef = useRef<Span>({ offset: 0, length: windowLength });
  const [step, setStep] = useState({ offset: 0, direction: 0 });
  // The first frame mounts only what is visible.
  const overscan = useDeferredValue(OVERSCAN[axis], 0);

  const stepLength = STEP_LENGTH[axis];
  const roundToStep = (offset: number): number => Math.round(offset / stepLength) * stepLength;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = Math.max(0, nativeEvent.contentOffset[axis]);
    const stepOffset = roundToStep(offset);
    const direction = Math.sign(stepOffset - roundToStep(viewportRef.current.offset));
    viewportRef.current.offset = offset;
    if (direction !== 0) setStep({ offset: stepOffset, direction });
  }

  function scrollToOffset(offset: number): void {
    scrollViewRef.current?.scrollTo({ [axis]: offset, animated: false });
  }

  const revealSelection = useStableCallback(() => {
    if (!selectedSpan) return;
    const viewport = viewportRef.current;
    const offset = getRevealOffset(selectedSpan, viewport, contentLength);
    if (offset !== viewport.offset) scrollToOffset(offset);
  });

  // Both reveals wait a frame, because the native view clamps an offset to its current layout.
  useEffect(() => {
    if (selectedSpan) requestAnimationFrame(revealSelection);
  }, [selectedSpan, revealSelection]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    viewportRef.current.length = axis === 'x' ? layout.width : layout.height;
    requestAnimationFrame(revealSelection);
  }

  // Content can shrink without a scroll event.
  const windowOffset = Math.min(step.offset, Math.max(0, contentLength - windowLength));
  const settledOffset = useDebouncedValue(windowOffset, SETTLE_DELAY_MS);
  const getWindowSpan = (offset: number, margin: number): Span =>
    extendSpan({ offset, length: windowLength }, margin, margin);
  const mountedSpan = getWindowSpan(windowOffset, overscan);
  return {
    mountedSpan,
    loadedSpan: extendSpan(
      mountedSpan,
      step.direction < 0 ? PREFETCH_LENGTH : 0,
      step.direction > 0 ? PREFETCH_LENGTH : 0,
    ),
    interactiveSpan:
      settledOffset === null
        ? EMPTY_SPAN
        : intersectSpans(mountedSpan, getWindowSpan(settledOffset, stepLength / 2 + FOCUS_MARGIN)),
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: axis === 'x',
      keyboardShouldPersistTaps: 'always',
      scrollEventThrottle: 1,
      testID: `grid-scroll-${axis}`,
      onScroll: handleScroll,
      onLayout: handleLayout,
    },
    scrollToOffset,
  };
}
