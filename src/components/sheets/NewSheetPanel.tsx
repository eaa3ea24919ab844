import { type ReactNode, useState } from 'react';

import { normalizeName, validateOptionalName } from '@/domain/names';
import { createUniqueName } from '@/domain/sheets/sheetNames';
import { SHEET_TEMPLATE_IDS, type SheetTemplateId } from '@/domain/sheets/templates';
import { useConfirmedClose } from '@/hooks/useConfirmedClose';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useCreateSheetMutation } from '@/store/sheets/sheetsApi';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { RadioRow } from '../ui/RadioRow';
import { SectionLabel } from '../ui/SectionLabel';
import { TextField } from '../ui/TextField';

type TemplateOption = { title: string; description: string; icon: IconName };

const TEMPLATE_OPTIONS: Record<SheetTemplateId, TemplateOption> = {
  raceResults: {
    title: 'Race results',
    description: 'Times, ranks and gaps',
    icon: 'flag-outline',
  },
  lapSplits: {
    title: 'Lap splits',
    description: 'Total time and each lap',
    icon: 'timer-outline',
  },
  blank: { title: 'Blank', description: 'Set up your own columns', icon: 'grid-outline' },
};

type NewSheetPanelProps = {
  existingNames: readonly string[];
  onCreated(sheetId: string): void;
  onClose(): void;
};

export function NewSheetPanel({
  existingNames,
  onCreated,
  onClose,
}: NewSheetPanelProps): ReactNode {
  const [createSheet] = useCreateSheetMutation();
  const [typedName, setTypedName] = useState('');
  const [templateId, setTemplateId] = useState<SheetTemplateId>('raceResults');

  const baseName = templateId === 'blank' ? 'New sheet' : TEMPLATE_OPTIONS[templateId].title;
  const defaultName = createUniqueName(baseName, existingNames);
  const hasTypedName = normalizeName(typedName) !== '';
  const errorMessage = validateOptionalName(typedName);

  const [submitForm, isCreating] = useExclusiveAction(async () => {
    if (errorMessage !== null) return;
    const name = hasTypedName ? typedName : defaultName;
    const { data: sheet } = await createSheet({ name, templateId });
    if (sheet) onCreated(sheet.id);
  });

  const requestClose = useConfirmedClose(hasTypedName, onClose);

  return (
    <BottomSheet
      title="New sheet"
      testID="new-sheet-panel"
      onClose={requestClose}
      footer={
        <Button
          label="Create sheet"
          testID="create-sheet"
          isLoading={isCreating}
          onPress={() => submitForm()}
        />
      }
    >
      <TextField
        label="Sheet name"
        placeholder={defaultName}
        enterKeyHint="done"
        testID="sheet-name"
        value={typedName}
        errorMessage={errorMessage}
        onChangeText={setTypedName}
      />
      <SectionLabel>Start from</SectionLabel>
      <ListGroup role="radiogroup" aria-label="Start from">
        {SHEET_TEMPLATE_IDS.map((id) => (
          <RadioRow
            key={id}
            {...TEMPLATE_OPTIONS[id]}
            testID={`template-${id}`}
            isSelected={id === templateId}
            onPress={() => setTemplateId(id)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
