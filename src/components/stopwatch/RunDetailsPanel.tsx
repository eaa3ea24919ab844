import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import { formatTime } from '@/domain/format/formatTime';
import { validateOptionalName } from '@/domain/names';
import { parseDate } from '@/domain/sheets/values/parseDate';
import type { Run } from '@/domain/stopwatch/stopwatchState';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirmedClose } from '@/hooks/useConfirmedClose';
import { editStoppedRun } from '@/store/stopwatch/stopwatchSlice';
import { spacing } from '@/theme';

/** Edits the label, event and date of the stopped run, and with them its row. */
export function RunDetailsPanel({ run, onClose }: { run: Run; onClose(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const [label, setLabel] = useState(run.label);
  const [event, setEvent] = useState(run.event);
  const [dateText, setDateText] = useState(run.date);
  const [dateError, setDateError] = useState<string | null>(null);
  const labelError = validateOptionalName(label);
  const eventError = validateOptionalName(event);

  function saveDetails(): void {
    const date = parseDate(dateText);
    if (!date.isValid) setDateError(date.errorMessage);
    else if (date.value === '') setDateError('Enter a date.');
    else if (labelError === null && eventError === null) {
      dispatch(editStoppedRun({ label, event, date: date.value }));
      onClose();
    }
  }

  const hasChanges = label !== run.label || event !== run.event || dateText !== run.date;
  const requestClose = useConfirmedClose(hasChanges, onClose);

  return (
    <BottomSheet
      title={`Edit run · ${formatTime(run.totalMs)}`}
      testID="run-details"
      footer={<Button label="Save" testID="save-run-details" onPress={saveDetails} />}
      onClose={requestClose}
    >
      <View style={styles.fields}>
        <View style={styles.names}>
          <TextField
            label="Athlete"
            autoCapitalize="words"
            autoCorrect={false}
            value={label}
            errorMessage={labelError}
            containerStyle={styles.label}
            onChangeText={setLabel}
          />
          <TextField
            label="Event"
            autoCapitalize="none"
            autoCorrect={false}
            value={event}
            errorMessage={eventError}
            containerStyle={styles.event}
            onChangeText={setEvent}
          />
        </View>
        <DateField
          label="Date"
          value={dateText}
          errorMessage={dateError}
          onChangeText={(text) => {
            setDateText(text);
            setDateError(null);
          }}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  names: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 3 },
  event: { flex: 2 },
});
