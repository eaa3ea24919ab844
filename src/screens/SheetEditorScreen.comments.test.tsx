import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, getCell, renderSheetEditor } from '@dev/testing/sheets/renderSheetEditor';

async function typeComment(text: string) {
  const editor = await renderSheetEditor();
  await editor.user.longPress(getCell(1, 2));
  await flushUpdates();
  await editor.enterText('Time · row 2', text);
  return editor;
}

const queryMarker = () =>
  screen.queryByTestId('comment-marker-1-2', { includeHiddenElements: true });

it('shows a saved comment as a marker and in the panel', async () => {
  const { pressButton } = await typeComment('Headwind');

  await pressButton('Save');

  expect(queryMarker()).toBeOnTheScreen();
  expect(screen.getByText('Headwind')).toBeOnTheScreen();
});

it('removes a comment and keeps the value', async () => {
  const { pressButton } = await typeComment('Headwind');
  await pressButton('Save');

  await pressButton('Edit comment: Headwind');
  await pressButton('Remove');

  expect(getCell(1, 2)).toHaveAccessibleName('Time, row 2, 0:13.180');
});

it.each([
  ['Keep editing', true],
  ['Discard', false],
])('offers "%s" when a changed comment is closed', async (choice, isStillOpen) => {
  const { user, pressButton } = await typeComment('Headwind');

  await pressButton('Close');
  await user.press(screen.getByRole('button', { name: choice, includeHiddenElements: true }));
  await flushUpdates();

  expect(screen.queryByTestId('comment-input') !== null).toBe(isStillOpen);
  expect(queryMarker()).toBeNull();
});

it('saves a comment when the app enters the background', async () => {
  const { services } = await typeComment('Headwind');

  await act(() => services.appLifecycle.setInForeground(false));
  await flushUpdates();

  expect(queryMarker()).not.toBeNull();
});

it('keeps the typed comment after a failed write', async () => {
  const { services, pressButton } = await typeComment('Headwind');
  services.faults.setActive('databaseFailure');

  await pressButton('Save');

  expect(screen.getByTestId('comment-input')).toHaveDisplayValue('Headwind');
});

it('opens through an accessibility action', async () => {
  await renderSheetEditor();

  await fireEvent(getCell(1, 2), 'accessibilityAction', {
    nativeEvent: { actionName: 'comment' },
  });
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Comment' })).toBeOnTheScreen();
});
