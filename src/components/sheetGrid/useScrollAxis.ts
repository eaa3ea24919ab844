import { type ComponentProps, useDeferredValue, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { type default as Animated, useAnimatedRef } from 'react-native-reanimated';

import { getRevealOffset, type Span } from '@/domain/grid/gridGeometry';
import { useStableCallback } from '@/hooks/useStableCallback';

/** The grid re-renders once per this many points of scrolling. */
const SCROLL_STEP = 88;
/** Points that stay mounted beyond each edge of the window. */
const OVERSCAN = { x: 176, y: 440 };

type ScrollAxisOptions = {
  axis: 'x' | 'y';
  contentLength: number;
  windowLength: number;
  /** Scrolled into view when its identity or the size of the viewport changes. */
  selectedSpan: Span | null;
};

export type ScrollAxis = {
  /** As long as the window rather than the viewport, so a panel or a keyboard unmounts nothing. */
  visibleSpan: Span;
  /** `visibleSpan` with overscan. */
  mountedSpan: Span;
  scrollViewProps: ComponentProps<typeof Animated.ScrollView>;
  scrollToOffset(offset: number): void;
};

/** Virtualises one axis of the grid over a native scroll view. */
export function useScrollAxis({
  axis,
  contentLength,
  windowLength,
  selectedSpan,
}: ScrollAxisOptions): ScrollAxis {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const viewportRef = useRef<Span>({ offset: 0, length: windowLength });
  const [stepOffset, setStepOffset] = useState(0);
  // The first frame mounts only what is visible.
  const overscan = useDeferredValue(OVERSCAN[axis], 0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = Math.max(0, nativeEvent.contentOffset[axis]);
    viewportRef.current.offset = offset;
    setStepOffset(Math.floor(offset / SCROLL_STEP) * SCROLL_STEP);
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
  const windowOffset = Math.min(stepOffset, Math.max(0, contentLength - windowLength));
  return {
    visibleSpan: { offset: windowOffset, length: windowLength },
    mountedSpan: { offset: windowOffset - overscan, length: windowLength + 2 * overscan },
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: axis === 'x',
      keyboardShouldPersistTaps: 'always',
      testID: `grid-scroll-${axis}`,
      onScroll: handleScroll,
      onLayout: handleLayout,
    },
    scrollToOffset,
  };
}
