import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { findNearestPoint, type PlottedPoint, type Position } from '@/domain/trends/chartModel';
import type { TrendPoint } from '@/domain/trends/types';

const MAX_TAP_DISTANCE = 28;
const MAX_TAP_MOVEMENT = 10;
const LONG_PRESS_DELAY_MS = 300;

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Next time' },
  { name: 'decrement', label: 'Previous time' },
  { name: 'activate', label: 'Open its row' },
];

export type ChartInteraction = {
  /** The point that the card describes. Accessibility actions start from it. */
  currentPoint: TrendPoint;
  currentDescription: string;
  /** Receives null when the inspection ends. */
  onInspect(point: TrendPoint | null): void;
  onOpen(point: TrendPoint): void;
};

/** Covers the plot. A tap opens the nearest point; holding and sliding inspects points. */
export function ChartTouchArea({
  points,
  currentPoint,
  currentDescription,
  onInspect,
  onOpen,
}: ChartInteraction & { points: readonly PlottedPoint[] }): ReactNode {
  function openNearestPoint(position: Position): void {
    const point = findNearestPoint(points, position, MAX_TAP_DISTANCE);
    if (point) onOpen(point);
  }

  function inspectNearestPoint(position: Position): void {
    onInspect(findNearestPoint(points, position));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') return onOpen(currentPoint);
    const currentIndex = points.findIndex(({ point }) => point === currentPoint);
    const adjacent = points[currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (adjacent) onInspect(adjacent.point);
  }

  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: MAX_TAP_MOVEMENT,
    onActivate: openNearestPoint,
  });
  const pan = usePanGesture({
    disableReanimated: true,
    // Without the delay, the pan would take over scrolling and the swipe that goes back.
    activateAfterLongPress: LONG_PRESS_DELAY_MS,
    onActivate: inspectNearestPoint,
    onUpdate: inspectNearestPoint,
    onDeactivate: () => onInspect(null),
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label="Chart of times"
        aria-valuetext={currentDescription}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={StyleSheet.absoluteFill}
        testID="trend-chart"
        onAccessibilityAction={handleAccessibilityAction}
      />
    </GestureDetector>
  );
}
