import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/domain/names';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import {
  changeRunNames,
  selectIsStopwatchStopped,
  selectRunNames,
} from '@/store/stopwatch/stopwatchSlice';
import { spacing } from '@/theme';

import { TextField } from '../ui/TextField';

// The length is limited as it is typed, because Stop must never be refused for a name.
const FIELD_PROPS = {
  isLabelHidden: true,
  maxLength: MAX_NAME_LENGTH,
  autoCorrect: false,
  selectTextOnFocus: true,
  returnKeyType: 'done',
} as const;

export function RunNameFields(): ReactNode {
  const dispatch = useAppDispatch();
  const label = useAppSelector((state) => selectRunNames(state).label);
  const event = useAppSelector((state) => selectRunNames(state).event);
  const isStopped = useAppSelector(selectIsStopwatchStopped);

  return (
    <View style={styles.row}>
      <TextField
        {...FIELD_PROPS}
        label="Label"
        icon="person-outline"
        placeholder={isStopped ? 'Next athlete' : 'Athlete'}
        autoCapitalize="words"
        value={label}
        testID="stopwatch-label"
        containerStyle={styles.label}
        onChangeText={(text) => dispatch(changeRunNames({ label: text }))}
      />
      <TextField
        {...FIELD_PROPS}
        label="Event"
        icon="flag-outline"
        placeholder="Event"
        autoCapitalize="none"
        value={event}
        testID="stopwatch-event"
        containerStyle={styles.event}
        onChangeText={(text) => dispatch(changeRunNames({ event: text }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 3 },
  event: { flex: 2 },
});
