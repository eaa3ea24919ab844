import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import type { CompareClip } from '@/domain/compare/compareClip';
import { compareSplits, type SplitComparison } from '@/domain/compare/compareSplits';
import { type Pair, SIDE_NAMES } from '@/domain/compare/pair';
import { formatGap, formatTime } from '@/domain/format/formatTime';
import { colors, type ColorToken, sizes, spacing } from '@/theme';

const NO_VALUE = '–';
/** Larger times would touch in the narrowest window. */
const MAX_TIME_FONT_SCALE = 1.15;

function getDifferenceColor(differenceMs: number | null): ColorToken {
  if (!differenceMs) return 'onSurfaceMuted';
  return differenceMs < 0 ? 'success' : 'error';
}

function HeaderRow({ labels }: { labels: Pair<string | null> }): ReactNode {
  const sideTitles = SIDE_NAMES.map((sideName, index) =>
    labels[index] ? `${sideName} · ${labels[index]}` : sideName,
  );
  return (
    <View style={styles.row}>
      <View style={styles.name} />
      {[...sideTitles, 'B − A'].map((title) => (
        <AppText
          key={title}
          variant="caption"
          color="onSurfaceMuted"
          numberOfLines={1}
          style={styles.value}
        >
          {title}
        </AppText>
      ))}
    </View>
  );
}

function SplitRow({ lapNumber, timesMs, differenceMs }: SplitComparison): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText variant="labelStrong" style={styles.name}>
        {lapNumber === null ? 'Finish' : `Lap ${lapNumber}`}
      </AppText>
      {timesMs.map((timeMs, index) => (
        <AppText
          key={SIDE_NAMES[index]}
          variant="timeSmall"
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          style={styles.value}
        >
          {timeMs === null ? NO_VALUE : formatTime(timeMs)}
        </AppText>
      ))}
      <AppText
        variant="timeSmall"
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        color={getDifferenceColor(differenceMs)}
        style={styles.value}
      >
        {differenceMs === null ? NO_VALUE : formatGap(differenceMs)}
      </AppText>
    </View>
  );
}

export function SplitsPanel({
  clips,
  onClose,
}: {
  clips: Pair<CompareClip>;
  onClose(): void;
}): ReactNode {
  const comparisons = compareSplits(clips);
  return (
    <BottomSheet title="Splits" onClose={onClose}>
      <View style={styles.content}>
        <AppText color="onSurfaceMuted">
          {comparisons.length === 0
            ? 'Mark laps or finishes in both videos to see where the time goes.'
            : 'A minus means that B was faster.'}
        </AppText>
        {comparisons.map(({ labels, splits }, index) => (
          <ListGroup key={index} style={styles.group}>
            <HeaderRow labels={labels} />
            {splits.map((split) => (
              <SplitRow key={split.lapNumber ?? 'finish'} {...split} />
            ))}
          </ListGroup>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  group: { paddingHorizontal: spacing.md },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  name: { flex: 0.65 },
  value: { flex: 1, textAlign: 'right' },
});
