import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addTestSheet, readTestSheet, type TestSheet } from './addTestSheet';
import { renderApp } from '../renderApp';
import { advanceTime, getButton } from '../screenHelpers';

export const SEASON_ROWS = [
  ['Maya', '2026-12-05', '0:12.710'],
  ['Jonas', '2026-12-05', '0:13.180'],
  ['Priya', '2026-12-12', '0:13.040'],
];

/** Longer than the find bar's debounce, and shorter than a toast. */
const FLUSH_DURATION_MS = 300;

/** Lets pending writes, refetches and animation frames complete. */
export async function flushUpdates() {
  await advanceTime(FLUSH_DURATION_MS);
  // Effects run when `act` ends, and can start further queries.
  await advanceTime(FLUSH_DURATION_MS);
}

/** Stores a sheet and opens it from the Sheets tab. `query` is appended to the URL. */
export async function renderSheetEditor(testSheet: TestSheet = {}, query: `?${string}` = '?') {
  const app = await renderApp('/sheets');
  await flushUpdates();
  const sheet = await act(() => addTestSheet(app, { rows: SEASON_ROWS, ...testSheet }));
  await act(() => router.navigate(`/sheet/${sheet.id}${query}`));
  await flushUpdates();

  async function pressElement(element: Parameters<typeof app.user.press>[0]) {
    await app.user.press(element);
    await flushUpdates();
  }

  return {
    ...app,
    sheet,
    readRows: () => readTestSheet(app, sheet.id),
    readColumn: async (columnIndex: number) =>
      (await readTestSheet(app, sheet.id)).map((row) => row[columnIndex]),
    pressButton: (name: string | RegExp) => pressElement(getButton(name)),
    pressMenuItem: (name: string) => pressElement(screen.getByRole('menuitem', { name })),
    pressCell: (rowIndex: number, columnIndex: number) =>
      pressElement(getCell(rowIndex, columnIndex)),
    async pressKeys(keys: string) {
      for (const key of keys) await app.user.press(screen.getByTestId(`key-${key}`));
    },
    async enterText(label: string, text: string) {
      await app.user.paste(screen.getByLabelText(label), text);
      await flushUpdates();
    },
  };
}

export function getCell(rowIndex: number, columnIndex: number) {
  return screen.getByTestId(`cell-${rowIndex}-${columnIndex}`);
}

/** The text is hidden from screen readers, because the label of the cell contains it. */
export function getCellText(rowIndex: number, columnIndex: number) {
  return screen.getByTestId(`cell-text-${rowIndex}-${columnIndex}`, {
    includeHiddenElements: true,
  });
}
