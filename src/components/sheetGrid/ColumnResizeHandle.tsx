import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type ColumnFrame, ROW_HEIGHT } from '@/domain/grid/gridGeometry';
import { MAX_COLUMN_WIDTH, MIN_COLUMN_WIDTH } from '@/domain/sheets/limits';
import { colors, radii, sizes } from '@/theme';

import { Icon } from '../ui/Icon';

type ColumnResizeHandleProps = {
  frame: ColumnFrame;
  /** The displayed width of a column divided by its stored width. */
  columnScale: number;
  onResize(col: number, width: number): void;
};

/** Follows the finger on the UI thread and reports the new width on release. */
export function ColumnResizeHandle({
  frame: { column, left, width },
  columnScale,
  onResize,
}: ColumnResizeHandleProps): ReactNode {
  const col = column.key;
  const minTranslation = MIN_COLUMN_WIDTH * columnScale - width;
  const maxTranslation = MAX_COLUMN_WIDTH * columnScale - width;
  const translation = useSharedValue(0);
  const panGesture = usePanGesture({
    minDistance: 1,
    onUpdate: ({ translationX }) => {
      translation.set(clamp(translationX, minTranslation, maxTranslation));
    },
    onDeactivate: ({ canceled }) => {
      if (!canceled) scheduleOnRN(onResize, col, (width + translation.get()) / columnScale);
      translation.set(0);
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() }] }));

  return (
    <View aria-hidden style={[styles.anchor, { left: left + width - sizes.touchTarget }]}>
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} style={styles.target} testID="column-resize-handle">
          <Animated.View style={[styles.handle, dragStyle]}>
            <Icon name="code" size={14} color="onAccent" />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', zIndex: 1 },
  target: {
    width: sizes.touchTarget,
    height: ROW_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handle: {
    width: 22,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.accent,
  },
});
