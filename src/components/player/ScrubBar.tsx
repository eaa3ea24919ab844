import { type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { clamp } from '@/domain/clamp';
import { getNearestFrameIndex } from '@/domain/timing/frameTable';
import type { FrameTable } from '@/domain/video/types';
import { colors, type ColorToken, radii, sizes, spacing } from '@/theme';

import { FrameSlider } from './FrameSlider';
import type { Transport } from './Transport';
import { useScrubGesture } from './useScrubGesture';
import { useTransportSharedValue } from './useTransportState';

const THUMB_SIZE = 20;
const TRACK_INSET = THUMB_SIZE / 2;
const TRACK_HEIGHT = 4;
const TICK_HEIGHT = 14;
const TICK_TOP = (sizes.touchTarget - TICK_HEIGHT) / 2;

/** For a bar between the screen margins. It keeps the thumb out of the system's back gesture. */
export const FULL_WIDTH_SCRUB_BAR_STYLE = { marginHorizontal: spacing.lg };

/** `timeMs` is in the time base of the transport's frame table. */
export type ScrubBarTick = { timeMs: number; color: ColorToken };

function getDurationMs(frameTable: FrameTable): number {
  return frameTable[frameTable.length - 1] - frameTable[0];
}

function getProgressAtTime(frameTable: FrameTable, timeMs: number): number {
  return clamp((timeMs - frameTable[0]) / Math.max(getDurationMs(frameTable), 1), 0, 1);
}

function getCurrentProgress(transport: Transport): number {
  const { frameTable } = transport;
  return getProgressAtTime(frameTable, frameTable[transport.getState().frameIndex]);
}

/** Returns one SVG path per color, so that the view count does not grow with `ticks`. */
function createTickPaths(
  ticks: readonly ScrubBarTick[],
  frameTable: FrameTable,
  trackWidth: number,
): [color: ColorToken, path: string][] {
  const pathsByColor = new Map<ColorToken, string>();
  for (const { timeMs, color } of ticks) {
    const x = Math.round(TRACK_INSET + getProgressAtTime(frameTable, timeMs) * trackWidth);
    pathsByColor.set(color, `${pathsByColor.get(color) ?? ''}M${x} ${TICK_TOP}v${TICK_HEIGHT}`);
  }
  return [...pathsByColor];
}

type ScrubBarProps = {
  transport: Transport;
  ticks?: readonly ScrubBarTick[];
  style?: StyleProp<ViewStyle>;
};

export function ScrubBar({ transport, ticks, style }: ScrubBarProps): ReactNode {
  const { frameTable } = transport;
  const [width, setWidth] = useState(0);
  const trackWidth = Math.max(width - THUMB_SIZE, 1);
  const tickPaths = useMemo(
    () => createTickPaths(ticks ?? [], frameTable, trackWidth),
    [frameTable, ticks, trackWidth],
  );

  const progress = useTransportSharedValue(transport, getCurrentProgress);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * trackWidth }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * trackWidth }],
  }));

  function seekToPointer({ x }: { x: number }): void {
    const timeMs = frameTable[0] + ((x - TRACK_INSET) / trackWidth) * getDurationMs(frameTable);
    transport.seekToFrame(getNearestFrameIndex(frameTable, timeMs));
  }
  const gesture = useScrubGesture(transport, {
    testID: 'scrub-bar-pan',
    onBegin: seekToPointer,
    onUpdate: seekToPointer,
  });

  return (
    <FrameSlider
      transport={transport}
      testID="scrub-bar"
      style={style}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.bar}>
          <View style={styles.track}>
            <Animated.View style={[styles.fill, { width: trackWidth }, fillStyle]} />
          </View>
          <Svg width={width} height={sizes.touchTarget} style={styles.ticks}>
            {tickPaths.map(([color, path]) => (
              <Path
                key={color}
                d={path}
                stroke={colors[color]}
                strokeWidth={3}
                strokeLinecap="round"
              />
            ))}
          </Svg>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
    </FrameSlider>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    marginHorizontal: TRACK_INSET,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: { height: TRACK_HEIGHT, backgroundColor: colors.onSurfaceMuted },
  ticks: { position: 'absolute', pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onSurface,
  },
});
