import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { formatInteger } from '@/domain/format/formatQuantity';
import type { Marker } from '@/domain/timing/types';
import { colors, radii, sizes, spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { useMarkerEditsContext } from './MarkerEditsContext';
import { MarkingInstructions } from './MarkingInstructions';
import { FINISH_COLUMNS, LAP_COLUMNS } from './resultRows';
import { ResultsList } from './ResultsList';
import { SaveToSheetButton } from '../sheetPicker/SaveToSheetButton';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const TABS = {
  finish: {
    title: 'Finishes',
    columns: FINISH_COLUMNS,
    emptyMessage: 'Go to the frame where an athlete reaches the line, and tap Add Finish.',
  },
  lap: {
    title: 'Laps',
    columns: LAP_COLUMNS,
    emptyMessage: 'Tap Add Lap at each split. Name the laps to time several athletes.',
  },
};
const TAB_KINDS = ['finish', 'lap'] as const;

export function ResultsPanel({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { video, markers, start, finishResults, lapResults } = useEditorContext();
  const { focusedMarkerId } = useMarkerEditsContext();
  const focusedMarker = markers.find(({ id }) => id === focusedMarkerId) ?? null;
  const [selectedKind, setSelectedKind] = useState<keyof typeof TABS>('finish');
  const [revealedMarker, setRevealedMarker] = useState<Marker | null>(null);
  if (focusedMarker?.id !== revealedMarker?.id || focusedMarker?.kind !== revealedMarker?.kind) {
    setRevealedMarker(focusedMarker);
    if (focusedMarker && focusedMarker.kind !== 'start') setSelectedKind(focusedMarker.kind);
  }
  const resultsByKind = { finish: finishResults, lap: lapResults };

  return (
    <View testID="results" style={[styles.panel, style]}>
      <View style={styles.header}>
        <View role="tablist" style={styles.tabs}>
          {TAB_KINDS.map((kind) => (
            <Touchable
              key={kind}
              role="tab"
              aria-selected={kind === selectedKind}
              style={styles.tab}
              onPress={() => setSelectedKind(kind)}
            >
              <AppText
                variant={kind === selectedKind ? 'labelStrong' : 'label'}
                color={kind === selectedKind ? 'onSurface' : 'onSurfaceMuted'}
                numberOfLines={1}
              >
                {`${TABS[kind].title} ${formatInteger(resultsByKind[kind].length)}`}
              </AppText>
            </Touchable>
          ))}
        </View>
        <SaveToSheetButton videoId={video.id} />
      </View>
      {start ? (
        <ResultsList
          key={selectedKind}
          results={resultsByKind[selectedKind]}
          focusedMarkerId={focusedMarkerId}
          columns={TABS[selectedKind].columns}
          emptyMessage={TABS[selectedKind].emptyMessage}
        />
      ) : (
        <MarkingInstructions />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
});
