import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { EditTarget } from '@/domain/sheets/edits';
import type { SheetLayout } from '@/domain/sheets/types';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { CellEditor } from './CellEditor';
import { ColumnLayoutPanel } from './ColumnLayoutPanel';
import { CommentPanel } from './CommentPanel';
import { FindBar } from './FindBar';
import { SelectionPanel } from './SelectionPanel';
import { SheetHeader } from './SheetHeader';
import { useSheetEditor } from './useSheetEditor';
import { SheetGrid, type SheetGridHandle } from '../sheetGrid/SheetGrid';
import { Overlay } from '../ui/Overlay';

type SheetEditorProps = { sheet: SheetLayout; initialSelection: EditTarget | null };

export function SheetEditor({ sheet, initialSelection }: SheetEditorProps): ReactNode {
  const isLandscape = useIsLandscape();
  // This keyboard leaves room only for a few rows and the field that is being typed in.
  const hasLandscapeKeyboard = useKeyboardState((state) => state.isVisible) && isLandscape;
  const gridRef = useRef<SheetGridHandle>(null);
  const editor = useSheetEditor({
    sheet,
    initialSelection,
    onSorted: () => gridRef.current?.scrollToTop(),
  });
  const { edits, find, gridHandlers, headerHandlers, layoutColumn } = editor;
  const { selection, cell, input } = editor.cellEditing;

  function renderHeader(): ReactNode {
    if (find.text !== null) return <FindBar find={find} />;
    return hasLandscapeKeyboard && input ? null : <SheetHeader sheet={sheet} {...headerHandlers} />;
  }

  function renderPanel(): ReactNode {
    if (cell && input) {
      const openComment = (): void => gridHandlers.onLongPressCell(cell.address);
      return <CellEditor cell={cell} input={input} onComment={openComment} />;
    }
    if (layoutColumn) {
      return (
        <ColumnLayoutPanel
          column={layoutColumn}
          columnCount={sheet.columns.length}
          onEdit={edits.applyEdit}
          onClose={editor.closePanel}
        />
      );
    }
    if (hasLandscapeKeyboard) return null;
    return (
      <SelectionPanel
        sheetId={sheet.id}
        cell={cell}
        edits={edits}
        onEdit={gridHandlers.onPressCell}
        onComment={gridHandlers.onLongPressCell}
        onAddRow={gridHandlers.onAddRow}
      />
    );
  }

  return (
    <View style={[styles.fill, isLandscape && cell && input && styles.sideBySide]}>
      <View style={styles.fill}>
        {renderHeader()}
        <SheetGrid
          ref={gridRef}
          sheet={sheet}
          selection={selection}
          matches={find.matches}
          {...gridHandlers}
        />
      </View>
      {renderPanel()}
      {cell && editor.isCommentOpen && (
        <Overlay>
          <CommentPanel cell={cell} edits={edits} onClose={editor.closePanel} />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, sideBySide: { flexDirection: 'row' } });
