import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GuideLine, NormalizedPoint } from '@/domain/video/types';
import { useUpdateVideoMutation } from '@/store/videos/videosApi';
import { colors, radii, sizes } from '@/theme';

import { createMoveActions } from '../player/createMoveActions';
import type { VideoZoom } from '../player/useVideoZoom';
import { convertToViewPoint, type Point, translateFramePoint } from '../player/zoomGeometry';

const LINE_WIDTH = 2;
/** The line is a view of this length that is scaled and rotated, which needs no layout pass. */
const UNSCALED_LINE_LENGTH = 200;
const ACCESSIBILITY_MOVE_DISTANCE = 4;

type HandleProps = {
  label: string;
  testID: string;
  point: SharedValue<NormalizedPoint>;
  videoZoom: VideoZoom;
  onMoveEnd(point: NormalizedPoint): void;
};

function Handle({ label, testID, point, videoZoom, onMoveEnd }: HandleProps): ReactNode {
  const { zoom, layout } = videoZoom;

  const getMovedPoint = (offset: Point): NormalizedPoint => {
    'worklet';
    return translateFramePoint(point.get(), offset, zoom.get().scale, layout);
  };
  const gesture = usePanGesture({
    testID: `${testID}-pan`,
    minDistance: 0,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      point.set(getMovedPoint({ x: changeX, y: changeY }));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onMoveEnd, point.get());
    },
  });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = convertToViewPoint(point.get(), zoom.get(), layout);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[styles.handle, positionStyle]}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          role="button"
          aria-label={label}
          testID={testID}
          {...createMoveActions(ACCESSIBILITY_MOVE_DISTANCE, (offset) =>
            onMoveEnd(getMovedPoint(offset)),
          )}
          style={styles.handleTarget}
        >
          <View style={styles.handleRing} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

type GuideLineOverlayProps = { videoId: string; guideLine: GuideLine; videoZoom: VideoZoom };

/** Draws the guide line at a constant width. Its ends follow the frame through zoom and pan. */
export function GuideLineOverlay({
  videoId,
  guideLine,
  videoZoom,
}: GuideLineOverlayProps): ReactNode {
  const { zoom, layout } = videoZoom;
  const [updateVideo] = useUpdateVideoMutation();
  const start = useSharedValue(guideLine.start);
  const end = useSharedValue(guideLine.end);

  useEffect(() => start.set(guideLine.start), [guideLine.start, start]);
  useEffect(() => end.set(guideLine.end), [guideLine.end, end]);

  async function saveEnds(movedEnds: Partial<GuideLine>): Promise<void> {
    const changes = { guideLine: { start: start.get(), end: end.get(), ...movedEnds } };
    const { error } = await updateVideo({ videoId, changes });
    if (!error) return;
    start.set(guideLine.start);
    end.set(guideLine.end);
  }

  const lineStyle = useAnimatedStyle(() => {
    const from = convertToViewPoint(start.get(), zoom.get(), layout);
    const to = convertToViewPoint(end.get(), zoom.get(), layout);
    return {
      transform: [
        { translateX: (from.x + to.x) / 2 },
        { translateY: (from.y + to.y) / 2 },
        { rotate: `${Math.atan2(to.y - from.y, to.x - from.x).toFixed(5)}rad` },
        { scaleX: Math.hypot(to.x - from.x, to.y - from.y) / UNSCALED_LINE_LENGTH },
      ],
    };
  });

  return (
    <>
      <Animated.View style={[styles.line, lineStyle]} />
      <Handle
        label="Guide line, first end"
        testID="guide-line-start"
        point={start}
        videoZoom={videoZoom}
        onMoveEnd={(point) => saveEnds({ start: point })}
      />
      <Handle
        label="Guide line, second end"
        testID="guide-line-end"
        point={end}
        videoZoom={videoZoom}
        onMoveEnd={(point) => saveEnds({ end: point })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -UNSCALED_LINE_LENGTH / 2,
    top: -LINE_WIDTH / 2,
    width: UNSCALED_LINE_LENGTH,
    height: LINE_WIDTH,
    backgroundColor: colors.warning,
    pointerEvents: 'none',
  },
  handle: { position: 'absolute', left: -sizes.touchTarget / 2, top: -sizes.touchTarget / 2 },
  handleTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleRing: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: LINE_WIDTH,
    borderColor: colors.warning,
    backgroundColor: colors.scrim,
  },
});
