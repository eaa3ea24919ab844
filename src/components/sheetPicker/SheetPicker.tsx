import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@/domain/format/formatQuantity';
import { validateName, validateOptionalName } from '@/domain/names';
import { requiresLapOwner } from '@/domain/results/videoResults';
import { useConfirmedClose } from '@/hooks/useConfirmedClose';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useSaveVideoResultsMutation } from '@/store/results/resultsApi';
import { spacing } from '@/theme';

import { ColumnMappingList } from './ColumnMappingList';
import { createLapOwnerMenu } from './createLapOwnerMenu';
import { LapAssignment } from './LapAssignment';
import { SheetChoiceList } from './SheetChoiceList';
import { useResultWrite } from './useResultWrite';
import { type SheetPickerInput, useSheetPickerForm } from './useSheetPickerForm';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { TextField } from '../ui/TextField';

export function SheetPicker({
  onClose,
  ...input
}: SheetPickerInput & { onClose(): void }): ReactNode {
  const { crypto } = useServices();
  const { showMenu } = useDialogs();
  const performWrite = useResultWrite();
  const [saveResults] = useSaveVideoResultsMutation();
  const form = useSheetPickerForm(input);
  const { sheets, columns, sheetId, newSheetName, event, source, rows, mapping } = form;
  const requestClose = useConfirmedClose(form.hasTypedText, onClose);

  const nameError = sheetId === null ? validateName(newSheetName) : null;
  const eventError = validateOptionalName(event);
  const savesLaps = mapping.lap1 !== 'skip';
  const isUpdate = input.saveStatus.linkedSheets.some((sheet) => sheet.sheetId === sheetId);

  const [saveRows, isSaving] = useExclusiveAction(async (lapOwnerId: string | null) => {
    const target = sheetId === null ? { sheetId: crypto.createUuid(), newSheetName } : { sheetId };
    const save = { ...target, videoId: input.videoId, event, lapOwnerId, mapping };
    const writeStatus = await performWrite((resolution) => saveResults({ ...save, resolution }));
    if (writeStatus === 'written') onClose();
  });

  function handleSavePress(): void {
    if (savesLaps && requiresLapOwner(source)) showMenu(createLapOwnerMenu(source, saveRows));
    else void saveRows(source.lapOwnerId);
  }

  function renderContent(): ReactNode {
    if (form.loadError) {
      return (
        <ErrorState title="Could not load sheets" error={form.loadError} onRetry={form.retryLoad} />
      );
    }
    if (!sheets) return <LoadingState />;
    return (
      <>
        <SheetChoiceList sheets={sheets} selectedId={sheetId} onSelect={form.selectSheet}>
          <TextField
            label="Sheet name"
            isLabelHidden
            placeholder="Sheet name"
            selectTextOnFocus
            returnKeyType="done"
            value={newSheetName}
            errorMessage={nameError}
            onChangeText={form.setNewSheetName}
          />
        </SheetChoiceList>
        <TextField
          label="Event name"
          isLabelHidden
          icon="flag-outline"
          placeholder="Event, such as 100 m"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
          value={event}
          errorMessage={eventError}
          containerStyle={styles.event}
          onChangeText={form.setEvent}
        />
        <LapAssignment source={source} onSelectOwner={form.setLapOwnerId} />
        <ColumnMappingList
          rows={rows}
          columns={columns}
          mapping={mapping}
          onChange={form.changeMapping}
        />
      </>
    );
  }

  return (
    <BottomSheet
      title="Save to sheet"
      testID="sheet-picker"
      onClose={requestClose}
      footer={
        <Button
          label={`${isUpdate ? 'Update' : 'Add'} ${formatCount(rows.length, 'row')}`}
          disabled={!columns || nameError !== null || eventError !== null}
          isLoading={isSaving}
          testID="save-rows"
          onPress={handleSavePress}
        />
      }
    >
      {renderContent()}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ event: { marginTop: spacing.md } });
