import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import type { ColumnFrame } from '@/domain/grid/gridGeometry';
import type { Column, ColumnType } from '@/domain/sheets/types';
import { type CellDisplay, getCellDisplay } from '@/domain/sheets/values/getCellDisplay';
import { colors, MAX_FONT_SCALE, spacing, textVariants } from '@/theme';

import { Icon } from '../ui/Icon';

const CELL_PADDING = 10;
const COMMENT_MARKER_SIZE = 10;
const FLAG_SIZE = 14;

/** The content is passed as primitives, so that loading another window re-renders no cell. */
export type GridCellProps = {
  rowIndex: number;
  frame: ColumnFrame;
  value: string;
  type: ColumnType;
  hasComment: boolean;
  isBestTime: boolean;
};

function getColorStyle(
  display: CellDisplay,
  column: Column,
  isBestTime: boolean,
): TextStyle | null {
  if (display.mismatchMessage !== null) return styles.flagged;
  if (isBestTime) return styles.bestTime;
  return column.role === 'source' ? styles.source : null;
}

/**
 * Draws the content of a cell; CellButton makes it interactive. A fling mounts hundreds per second,
 * so the usual cell is a single Text without a wrapper.
 */
export const GridCell = memo(function GridCell({
  rowIndex,
  frame: { column, left, width },
  value,
  type,
  hasComment,
  isBestTime,
}: GridCellProps): ReactNode {
  const display = getCellDisplay(value, type);
  const isFlagged = display.mismatchMessage !== null;
  const textInset = CELL_PADDING + (isFlagged ? FLAG_SIZE + spacing.xs : 0);

  return (
    <>
      {isFlagged && (
        <View style={[styles.flag, { left: left + CELL_PADDING }]}>
          <Icon name="alert-circle" size={FLAG_SIZE} color="error" />
        </View>
      )}
      <Text
        aria-hidden
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        testID={`cell-text-${rowIndex}-${column.index}`}
        style={[
          styles[display.type],
          getColorStyle(display, column, isBestTime),
          { left: left + textInset, width: width - textInset - CELL_PADDING },
        ]}
      >
        {display.text}
      </Text>
      {hasComment && (
        <View
          testID={`comment-marker-${rowIndex}-${column.index}`}
          style={[styles.commentMarker, { left: left + width - COMMENT_MARKER_SIZE }]}
        />
      )}
    </>
  );
});

const baseTextStyle = { position: 'absolute', textAlign: 'left', color: colors.onSurface } as const;

const styles = StyleSheet.create({
  text: { ...baseTextStyle, ...textVariants.body },
  date: { ...baseTextStyle, ...textVariants.body, color: colors.onSurfaceSecondary },
  time: { ...baseTextStyle, ...textVariants.timeSmall, textAlign: 'right' },
  flagged: { color: colors.error },
  bestTime: { color: colors.success },
  source: { color: colors.onSurfaceMuted },
  flag: { position: 'absolute' },
  // The corner where a colored and a transparent border meet draws a triangle.
  commentMarker: {
    position: 'absolute',
    top: 0,
    borderTopWidth: COMMENT_MARKER_SIZE,
    borderLeftWidth: COMMENT_MARKER_SIZE,
    borderTopColor: colors.warning,
    borderLeftColor: colors.transparent,
  },
});
