import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_CELL_TEXT_LENGTH } from '@/domain/sheets/limits';
import { useConfirmedClose } from '@/hooks/useConfirmedClose';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { spacing } from '@/theme';

import { useSaveOnLeave } from './useSaveOnLeave';
import type { SelectedCell } from './useSelectedCell';
import type { SheetEdits } from './useSheetEdits';

type CommentSheetProps = { cell: SelectedCell; edits: SheetEdits; onClose(): void };

export function CommentPanel({ cell, edits, onClose }: CommentSheetProps): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);
  const isClosedRef = useRef(false);
  const storedText = cell.comment ?? '';
  const text = typedText ?? storedText;
  const hasChanges = text.trim() !== storedText;

  async function writeComment(comment: string): Promise<boolean> {
    return (await edits.applyEdit({ kind: 'setCellComment', ...cell.address, comment })) !== null;
  }

  function closePanel(): void {
    isClosedRef.current = true;
    onClose();
  }

  const [saveComment] = useExclusiveAction(async (comment: string) => {
    if (comment.trim() === storedText || (await writeComment(comment))) closePanel();
  });

  const requestClose = useConfirmedClose(hasChanges, closePanel);
  useSaveOnLeave(() => hasChanges && !isClosedRef.current && writeComment(text));

  return (
    <BottomSheet title="Comment" testID="comment-sheet" onClose={requestClose}>
      <TextField
        label={cell.title}
        testID="comment-input"
        placeholder="Wind, track, how it felt…"
        value={text}
        multiline
        autoFocus
        maxLength={MAX_CELL_TEXT_LENGTH}
        style={styles.input}
        onChangeText={setTypedText}
      />
      {/* As a pinned footer, the buttons would hide the field above a landscape keyboard. */}
      <View style={styles.buttons}>
        {cell.comment !== null && (
          <Button
            label="Remove"
            variant="destructive"
            testID="remove-comment"
            style={styles.button}
            onPress={() => saveComment('')}
          />
        )}
        <Button
          label="Save"
          testID="save-comment"
          style={styles.button}
          onPress={() => saveComment(text)}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 84, paddingVertical: spacing.md, textAlignVertical: 'top' },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  button: { flex: 1 },
});
