import {
  type ComponentProps,
  type ComponentRef,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getRevealOffset, type Span } from '@/domain/grid/gridGeometry';
import { useStableCallback } from '@/hooks/useStableCallback';

/** The UI thread reports the offset to React once per this many points. */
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
  scrollOffset: SharedValue<number>;
  /** The part of the content to mount. It follows the window's size, so a keyboard unmounts nothing. */
  mountedSpan: Span;
  scrollViewProps: ComponentProps<typeof Animated.ScrollView>;
  scrollToOffset(offset: number): void;
};

function getStepOffset(offset: number): number {
  'worklet';
  return Math.max(0, Math.round(offset / SCROLL_STEP) * SCROLL_STEP);
}

/** Virtualises one axis of the grid over a native scroll view. */
export function useScrollAxis({
  axis,
  contentLength,
  windowLength,
  selectedSpan,
}: ScrollAxisOptions): ScrollAxis {
  const scrollViewRef = useRef<ComponentRef<typeof Animated.ScrollView>>(null);
  const viewportLengthRef = useRef(windowLength);
  const scrollOffset = useSharedValue(0);
  const [stepOffset, setStepOffset] = useState(0);
  // The first frame mounts only what is visible.
  const overscan = useDeferredValue(OVERSCAN[axis], 0);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const newStepOffset = getStepOffset(contentOffset[axis]);
    if (newStepOffset !== getStepOffset(scrollOffset.get())) {
      scheduleOnRN(setStepOffset, newStepOffset);
    }
    scrollOffset.set(contentOffset[axis]);
  });

  function scrollToOffset(offset: number): void {
    scrollViewRef.current?.scrollTo({ [axis]: offset, animated: false });
  }

  const revealSelection = useStableCallback(() => {
    if (!selectedSpan) return;
    const viewport = { offset: scrollOffset.get(), length: viewportLengthRef.current };
    const offset = getRevealOffset(selectedSpan, viewport, contentLength);
    if (offset !== viewport.offset) scrollToOffset(offset);
  });

  // Both reveals wait a frame, because the native view clamps an offset to its current layout.
  useEffect(() => {
    if (selectedSpan) requestAnimationFrame(revealSelection);
  }, [selectedSpan, revealSelection]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    viewportLengthRef.current = axis === 'x' ? layout.width : layout.height;
    requestAnimationFrame(revealSelection);
  }

  // Content can shrink without a scroll event.
  const windowOffset = Math.min(stepOffset, Math.max(0, contentLength - windowLength));
  return {
    scrollOffset,
    mountedSpan: { offset: windowOffset - overscan, length: windowLength + 2 * overscan },
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: axis === 'x',
      scrollEventThrottle: 1,
      keyboardShouldPersistTaps: 'always',
      testID: `grid-scroll-${axis}`,
      onScroll: handleScroll,
      onLayout: handleLayout,
    },
    scrollToOffset,
  };
}
