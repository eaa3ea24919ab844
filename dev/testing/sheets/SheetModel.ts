import { isDeepStrictEqual } from 'node:util';

import type { SheetEdit } from '@/domain/sheets/edits';
import type { CellContent, Column, ColumnType } from '@/domain/sheets/types';

/** A whole sheet as dense arrays in display order. */
export type SheetState = {
  name: string;
  isFirstColumnPinned: boolean;
  columns: Pick<Column, 'key' | 'title' | 'type' | 'role' | 'width'>[];
  rows: { key: number; markerId: string | null; cells: CellContent[] }[];
};

/** The values that the model can sort, in ascending order for their own type. */
export const MODEL_VALUES: Record<ColumnType, string[]> = {
  text: ['anna', 'Émile', 'Lane 2', 'Lane 10'],
  date: ['2026-12-31', '2027-01-09'],
  time: ['0:09.580', '2:00.000', '1:00:00.000'],
};

const TIMES_AS_TEXT = ['0:09.580', '1:00:00.000', '2:00.000'];
const ASCENDING_VALUES: Record<ColumnType, string[]> = {
  text: [...TIMES_AS_TEXT, ...MODEL_VALUES.date, ...MODEL_VALUES.text],
  date: [...MODEL_VALUES.date, ...TIMES_AS_TEXT, ...MODEL_VALUES.text],
  time: [...MODEL_VALUES.time, ...MODEL_VALUES.date, ...MODEL_VALUES.text],
};

function listSortedValues(type: ColumnType, isAscending: boolean): string[] {
  const typedCount = type === 'text' ? 0 : MODEL_VALUES[type].length;
  const groups = [
    ASCENDING_VALUES[type].slice(0, typedCount),
    ASCENDING_VALUES[type].slice(typedCount),
  ];
  return [...groups.flatMap((group) => (isAscending ? group : group.reverse())), 'DNF', ''];
}

function createBlankCell(): CellContent {
  return { value: '', type: null, comment: null };
}

/** The reference that property-based tests compare the store with. It undoes by snapshot. */
export class SheetModel {
  private readonly undoStates: SheetState[] = [];
  private redoStates: SheetState[] = [];
  private nextRowKey: number;
  private nextColumnKey: number;

  constructor(public state: SheetState) {
    this.nextRowKey = state.rows.length + 1;
    this.nextColumnKey = state.columns.length + 1;
  }

  applyEdit(edit: SheetEdit): void {
    const previousState = this.state;
    this.state = JSON.parse(JSON.stringify(previousState));
    this.mutateState(edit);
    if (isDeepStrictEqual(this.state, previousState)) return;
    this.undoStates.push(previousState);
    this.redoStates = [];
  }

  undoEdit(): void {
    this.restoreState(this.undoStates, this.redoStates);
  }

  redoEdit(): void {
    this.restoreState(this.redoStates, this.undoStates);
  }

  private restoreState(sourceStates: SheetState[], destinationStates: SheetState[]): void {
    const state = sourceStates.pop();
    if (!state) return;
    destinationStates.push(this.state);
    this.state = state;
  }

  private mutateState(edit: SheetEdit): void {
    const { rows, columns } = this.state;
    const rowIndex = rows.findIndex((row) => 'row' in edit && row.key === edit.row);
    const columnIndex = columns.findIndex((column) => 'col' in edit && column.key === edit.col);
    const column = columns[columnIndex];

    switch (edit.kind) {
      case 'setCellValue': {
        const type = edit.value === '' || edit.type === column.type ? null : edit.type;
        Object.assign(rows[rowIndex].cells[columnIndex], { value: edit.value, type });
        break;
      }
      case 'setCellComment':
        rows[rowIndex].cells[columnIndex].comment = edit.comment;
        break;
      case 'insertRow': {
        const row = { key: this.nextRowKey++, markerId: null, cells: columns.map(createBlankCell) };
        rows.splice(edit.index ?? rows.length, 0, row);
        break;
      }
      case 'deleteRow':
        rows.splice(rowIndex, 1);
        break;
      case 'sortRows': {
        const values = listSortedValues(column.type, edit.direction === 'ascending');
        const getRank = (row: SheetState['rows'][number]) =>
          values.indexOf(row.cells[columnIndex].value);
        rows.sort((first, second) => getRank(first) - getRank(second));
        break;
      }
      case 'insertColumn': {
        const { index = columns.length, title = '', type = 'text' } = edit;
        columns.splice(index, 0, {
          key: this.nextColumnKey++,
          title,
          type,
          role: null,
          width: 116,
        });
        for (const { cells } of rows) cells.splice(index, 0, createBlankCell());
        break;
      }
      case 'deleteColumn':
        columns.splice(columnIndex, 1);
        for (const { cells } of rows) cells.splice(columnIndex, 1);
        break;
      case 'moveColumn':
        columns.splice(edit.index, 0, ...columns.splice(columnIndex, 1));
        for (const { cells } of rows) cells.splice(edit.index, 0, ...cells.splice(columnIndex, 1));
        break;
      case 'renameColumn':
        column.title = edit.title;
        break;
      case 'setColumnType':
        column.type = edit.type;
        break;
      case 'resizeColumn':
        column.width = edit.width;
        break;
      case 'setFirstColumnPinned':
        this.state.isFirstColumnPinned = edit.isPinned;
        break;
      case 'renameSheet':
        this.state.name = edit.name;
        break;
    }
  }
}
