import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { MarkButton } from './MarkButton';
import { ResultsButton } from './ResultsButton';
import { ResultsPanel } from './ResultsPanel';
import { TimeReadout } from './TimeReadout';
import { FrameButton } from '../player/FrameButton';
import { JogWheel } from '../player/JogWheel';
import { Button } from '../ui/Button';

/** The column beside the video. It shows either the marking controls or the results. */
export function LandscapeControls(): ReactNode {
  const { player } = useEditorContext();
  const [areResultsVisible, setAreResultsVisible] = useState(false);

  if (areResultsVisible) {
    return (
      <View style={[styles.column, styles.resultsColumn]}>
        <View style={styles.readoutRow}>
          <TimeReadout direction="row" />
        </View>
        <ResultsPanel style={styles.fill} />
        <Button
          label="Back to marking"
          variant="secondary"
          onPress={() => setAreResultsVisible(false)}
        />
      </View>
    );
  }

  return (
    <View style={styles.column}>
      <TimeReadout direction="column" />
      <ResultsButton onPress={() => setAreResultsVisible(true)} />
      <View style={styles.row}>
        <JogWheel transport={player} style={styles.rowItem} />
      </View>
      <View style={styles.row}>
        <FrameButton transport={player} direction="back" style={styles.rowItem} />
        <FrameButton transport={player} direction="forward" style={styles.rowItem} />
      </View>
      <View style={styles.row}>
        <MarkButton kind="start" hasIcon={false} style={styles.rowItem} />
        <MarkButton kind="lap" hasIcon={false} style={styles.rowItem} />
      </View>
      <View style={styles.row}>
        <MarkButton kind="finish" style={styles.rowItem} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: 226,
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  resultsColumn: { width: 372 },
  readoutRow: { flexDirection: 'row' },
  fill: { flex: 1 },
  // The rows shrink to the minimum touch target on a short screen.
  row: {
    height: sizes.button,
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    gap: 6,
  },
  rowItem: { flex: 1, height: '100%', minHeight: 0 },
});
