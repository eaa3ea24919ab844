import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MARKER_KINDS } from '@/domain/timing/types';
import { sizes, spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { MarkButton } from './MarkButton';
import { ResultsButton } from './ResultsButton';
import { ResultsPanel } from './ResultsPanel';
import { TimeReadout } from './TimeReadout';
import { JogControls } from '../player/JogControls';
import { PlayButton } from '../player/PlayButton';
import { FULL_WIDTH_SCRUB_BAR_STYLE, ScrubBar } from '../player/ScrubBar';
import { SpeedButton } from '../player/SpeedButton';

/** The panel's header and two rows. On a small phone the video shrinks to leave this much. */
const MIN_RESULTS_HEIGHT = 158;
/** Below this width, at the default text size, the three mark buttons fit only their labels. */
const MIN_WIDTH_FOR_ICONS = 375;

type PortraitControlsProps = { areResultsCollapsed: boolean; onExpandResults(): void };

export function PortraitControls({
  areResultsCollapsed,
  onExpandResults,
}: PortraitControlsProps): ReactNode {
  const { player, ticks } = useEditorContext();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_FOR_ICONS;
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
        <ScrubBar transport={player} ticks={ticks} style={FULL_WIDTH_SCRUB_BAR_STYLE} />
        <JogControls transport={player} />
        <View style={styles.markRow}>
          {MARKER_KINDS.map((kind) => (
            <MarkButton key={kind} kind={kind} hasIcon={hasIcon} style={styles.markButton} />
          ))}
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
