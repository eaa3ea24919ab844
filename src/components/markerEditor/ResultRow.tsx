import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { FinishResult, LapResult } from '@/domain/timing/results';
import { spacing } from '@/theme';

import { MARKER_APPEARANCES } from './markerAppearances';
import { useMarkerNavigation } from './MarkerNavigationContext';
import { MarkerRow } from './MarkerRow';
import { createResultRow, type ResultColumn } from './resultRows';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

type ResultRowProps = { result: FinishResult | LapResult; columns: ResultColumn[] };

/** Compares by value, because each edit reloads every marker as a new object. */
function arePropsEqual(previous: ResultRowProps, next: ResultRowProps): boolean {
  const { marker: previousMarker, ...previousValues } = previous.result;
  const { marker: nextMarker, ...nextValues } = next.result;
  return (
    previous.columns === next.columns &&
    shallowEqual(previousMarker, nextMarker) &&
    shallowEqual(previousValues, nextValues)
  );
}

export const ResultRow = memo(function ResultRow({ result, columns }: ResultRowProps): ReactNode {
  const { seekToMarker, openMarkerPanel } = useMarkerNavigation();
  const { marker, ordinal, title, isLastLap, values } = createResultRow(result);
  const valueLabels = columns.map((column, index) => `${column.title} ${values[index]}`);

  function handleNamePress(): void {
    seekToMarker(marker);
    if (!marker.label) openMarkerPanel(marker);
  }

  return (
    <MarkerRow marker={marker} title={title} testID="result-row">
      <Touchable
        aria-label={`${title}, ${marker.label ?? 'Add name'}`}
        style={styles.nameCell}
        onPress={handleNamePress}
      >
        <AppText
          variant="timeSmall"
          color={MARKER_APPEARANCES[marker.kind].color}
          maxFontSizeMultiplier={1}
          style={styles.ordinal}
        >
          {ordinal}
        </AppText>
        <View style={styles.name}>
          <AppText color={marker.label ? 'onSurface' : 'accentText'} numberOfLines={1}>
            {marker.label ?? 'Add name'}
          </AppText>
          {isLastLap && (
            <AppText variant="caption" color="onSurfaceMuted">
              {title}
            </AppText>
          )}
        </View>
      </Touchable>
      <Touchable
        aria-label={valueLabels.join(', ')}
        accessibilityHint="Shows this frame"
        style={styles.valueCells}
        onPress={() => seekToMarker(marker)}
      >
        {columns.map((column, index) => (
          <AppText
            key={column.title}
            variant="time"
            color={index === 0 ? 'onSurface' : 'onSurfaceMuted'}
            maxFontSizeMultiplier={1}
            style={[
              styles.value,
              index > 0 && styles.secondaryValue,
              { minWidth: column.minWidth },
            ]}
          >
            {values[index]}
          </AppText>
        ))}
      </Touchable>
    </MarkerRow>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  nameCell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  ordinal: { minWidth: 16 },
  name: { flexShrink: 1 },
  valueCells: { flexDirection: 'row', alignItems: 'center' },
  value: { paddingLeft: spacing.xs, textAlign: 'right' },
  secondaryValue: { fontSize: 17 },
});
