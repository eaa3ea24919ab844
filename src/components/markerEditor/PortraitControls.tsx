import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { MarkButton } from './MarkButton';
import { ResultsButton } from './ResultsButton';
import { ResultsPanel } from './ResultsPanel';
import { TimeReadout } from './TimeReadout';
import { JogControls } from '../player/JogControls';
import { PlayButton } from '../player/PlayButton';
import { ScrubBar } from '../player/ScrubBar';
import { SpeedButton } from '../player/SpeedButton';

/** The panel's header and two rows. On a small phone the video shrinks to leave this much. */
const MIN_RESULTS_HEIGHT = 158;

type PortraitControlsProps = { areResultsCollapsed: boolean; onExpandResults(): void };

export function PortraitControls({
  areResultsCollapsed,
  onExpandResults,
}: PortraitControlsProps): ReactNode {
  const { player, ticks } = useEditorContext();
  return (
    <>
      <View style={styles.readoutRow}>
        <TimeReadout direction="row" />
        <SpeedButton transport={player} />
        <PlayButton transport={player} />
      </View>
      {areResultsCollapsed ? (
        <ResultsButton style={styles.resultsButton} onPress={onExpandResults} />
      ) : (
        <ResultsPanel style={styles.resultsPanel} />
      )}
      <View style={styles.controls}>
        <ScrubBar transport={player} ticks={ticks} />
        <JogControls transport={player} />
        <View style={styles.markRow}>
          <MarkButton kind="start" style={styles.markButton} />
          <MarkButton kind="lap" style={styles.markButton} />
          <MarkButton kind="finish" style={styles.markButton} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readoutRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  resultsButton: { marginHorizontal: sizes.screenMargin },
  resultsPanel: { flexGrow: 1, flexBasis: MIN_RESULTS_HEIGHT, marginHorizontal: spacing.sm },
  controls: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  markRow: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  markButton: { flexGrow: 1, flexShrink: 1 },
});
