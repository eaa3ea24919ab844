import { type ReactNode, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/hooks/useAppStore';
import { spacing } from '@/theme';

import { LapList } from './LapList';
import { RunNameFields } from './RunNameFields';
import { RunSaveStatus } from './RunSaveStatus';
import { StopwatchDial } from './StopwatchDial';

const MAX_DIAL_SIZE = 300;
const DIAL_HEIGHT_RATIO = 0.52;
/** The height that the name fields and the card of a failed save need together. */
const SAVE_ERROR_HEIGHT = 240;
/** Used until the first layout. */
const ESTIMATED_HEIGHT = 520;

/** The dial, the name fields and the laps. The dial shrinks with the available height. */
export function StopwatchBody(): ReactNode {
  const [height, setHeight] = useState(ESTIMATED_HEIGHT);
  const hasSaveError = useAppSelector((state) => state.stopwatch.saveErrorMessage !== null);
  const dialSize = Math.min(
    MAX_DIAL_SIZE,
    Math.round(height * DIAL_HEIGHT_RATIO),
    hasSaveError ? height - SAVE_ERROR_HEIGHT : height,
  );

  return (
    <View
      testID="stopwatch-body"
      style={styles.body}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={() => Keyboard.dismiss()}>
        <StopwatchDial size={dialSize} />
      </Pressable>
      <View style={styles.fields}>
        <RunNameFields />
      </View>
      <LapList header={<RunSaveStatus />} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  fields: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
