import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CellAddress } from '@/domain/sheets/types';
import { getCellDisplay } from '@/domain/sheets/values/getCellDisplay';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useGetSheetHistoryQuery } from '@/store/sheets/sheetEditsApi';
import { sizes, spacing } from '@/theme';

import { CellNotes } from './CellNotes';
import { EditorPanel } from './EditorPanel';
import { OpenVideoButton } from './OpenVideoButton';
import type { SelectedCell } from './useSelectedCell';
import type { SheetEdits } from './useSheetEdits';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

type SelectionPanelProps = {
  sheetId: string;
  cell: SelectedCell | null;
  edits: SheetEdits;
  onEdit(address: CellAddress): void;
  onComment(address: CellAddress): void;
  onAddRow(): void;
};

/** The selected cell's value, comment and video link, beside Undo and Add row. */
export function SelectionPanel({
  sheetId,
  cell,
  edits,
  onEdit,
  onComment,
  onAddRow,
}: SelectionPanelProps): ReactNode {
  const { data: history } = useGetSheetHistoryQuery(sheetId);
  const isLandscape = useIsLandscape();
  const display = getCellDisplay(cell?.value ?? '', cell?.type ?? 'text');
  const isProse = display.type === 'text' || display.text === '';
  const notes = cell && (
    <CellNotes
      mismatchMessage={display.mismatchMessage}
      comment={cell.comment}
      onEditComment={() => onComment(cell.address)}
    />
  );

  return (
    <EditorPanel testID="selection-panel">
      <View style={styles.mainRow}>
        {cell ? (
          <Touchable
            aria-label={`Edit ${cell.title}`}
            style={[styles.summary, styles.summaryButton]}
            onPress={() => onEdit(cell.address)}
          >
            <AppText
              variant="caption"
              color="onSurfaceMuted"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {cell.title}
            </AppText>
            <AppText
              variant={isProse ? 'heading' : 'timeLarge'}
              color={display.text === '' ? 'onSurfaceMuted' : 'onSurface'}
              numberOfLines={isProse ? 3 : 1}
              adjustsFontSizeToFit={!isProse}
            >
              {display.text || 'Empty'}
            </AppText>
          </Touchable>
        ) : (
          <AppText variant="label" color="onSurfaceMuted" style={styles.summary}>
            Tap a cell to edit it.{'\n'}Hold it to comment.
          </AppText>
        )}
        {isLandscape && <View style={styles.inlineNotes}>{notes}</View>}
        {cell && (
          <OpenVideoButton sheetId={sheetId} address={cell.address} isCompact={history?.canRedo} />
        )}
        {/* Redo comes first, so that Undo stays under the finger when Redo appears. */}
        {history?.canRedo && (
          <IconButton
            icon="arrow-redo-outline"
            label="Redo"
            variant="filled"
            testID="redo"
            onPress={edits.redoEdit}
          />
        )}
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          variant="filled"
          testID="undo"
          disabled={!history?.canUndo}
          onPress={edits.undoEdit}
        />
        <IconButton
          icon="add"
          label="Add row"
          variant="filled"
          testID="add-row"
          onPress={onAddRow}
        />
      </View>
      {!isLandscape && notes}
    </EditorPanel>
  );
}

const styles = StyleSheet.create({
  mainRow: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  summary: { flexGrow: 1, flexBasis: 92 },
  summaryButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  inlineNotes: { flex: 2 },
});
