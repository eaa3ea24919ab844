import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '@/theme';

import { createMoveActions } from './createMoveActions';
import type { FramePlayer } from './FramePlayer';
import { PlayerStatus } from './PlayerStatus';
import { useTransportState } from './useTransportState';
import type { VideoZoom } from './useVideoZoom';
import { panZoom, scaleZoom } from './zoomGeometry';

const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 24;
const ACCESSIBILITY_PAN_DISTANCE = 80;

type ZoomableVideoProps = {
  player: FramePlayer;
  videoZoom: VideoZoom;
  /** Drawn over the video, and not scaled with it. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** Displays the player's video with pinch, pan and double-tap zoom. Mount it once per player. */
export function ZoomableVideo({
  player,
  videoZoom,
  children,
  style,
  testID,
}: ZoomableVideoProps): ReactNode {
  const { zoom, layout, setViewSize } = videoZoom;
  const videoView = useTransportState(player, (state) => state.view);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = zoom.get().scale * scaleChange;
      zoom.set(scaleZoom(zoom.get(), scale, { x: focalX, y: focalY }, layout));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, layout));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(scaleZoom(zoom.get(), scale, { x, y }, layout));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, center } = zoom.get();
    return {
      transform: [
        { scale },
        { translateX: (0.5 - center.x) * layout.frame.width },
        { translateY: (0.5 - center.y) * layout.frame.height },
      ],
    };
  });

  return (
    <View
      testID={testID}
      style={[styles.container, style]}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => setViewSize({ width, height })}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          role="img"
          aria-label="Video"
          {...createMoveActions(ACCESSIBILITY_PAN_DISTANCE, (offset) =>
            zoom.set(panZoom(zoom.get(), offset, layout)),
          )}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.video, zoomStyle]}>{videoView}</Animated.View>
        </View>
      </GestureDetector>
      <PlayerStatus player={player} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.videoBackground },
  video: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
