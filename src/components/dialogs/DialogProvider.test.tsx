import { act, fireEvent, renderHook, screen, userEvent } from '@testing-library/react-native';

import { validateName } from '@/domain/names';
import { useDialogs } from '@/hooks/useDialogs';
import { ServicesContext } from '@/hooks/useServices';
import { createTestServices } from '@dev/testing/createTestServices';

import { DialogProvider } from './DialogProvider';

async function renderDialogs() {
  const services = createTestServices();
  const { result } = await renderHook(useDialogs, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <DialogProvider>{children}</DialogProvider>
      </ServicesContext>
    ),
  });
  return result.current;
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation closed with %s to %s', async (label, expected) => {
  const dialogs = await renderDialogs();
  let confirmation;
  await act(() => {
    confirmation = dialogs.showConfirmation({ title: 'Delete video?', confirmLabel: 'Delete' });
  });

  await pressButton(label);

  expect(await confirmation).toBe(expected);
});

it('shows a queued dialog 300 ms after the previous one closes', async () => {
  const dialogs = await renderDialogs();
  await act(() => {
    void dialogs.showAlert({ title: 'First' });
    void dialogs.showAlert({ title: 'Second' });
  });

  await fireEvent.press(screen.getByRole('button', { name: 'OK' }));
  await act(() => jest.advanceTimersByTime(299));
  expect(screen.queryByText('Second')).not.toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(1));
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('blocks touches for 300 ms after a dialog closes', async () => {
  const dialogs = await renderDialogs();
  await act(() => void dialogs.showAlert({ title: 'First' }));

  await fireEvent.press(screen.getByRole('button', { name: 'OK' }));
  await act(() => jest.advanceTimersByTime(299));
  expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByTestId('touch-blocker')).not.toBeOnTheScreen();
});

it('shows the validation message instead of submitting a prompt', async () => {
  const dialogs = await renderDialogs();
  const onSubmit = jest.fn();
  await act(() =>
    dialogs.showPrompt({ title: 'Rename', label: 'Name', validateText: validateName, onSubmit }),
  );

  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('keeps the typed text when onSubmit rejects', async () => {
  const dialogs = await renderDialogs();
  const onSubmit = () => Promise.reject(new Error('SQLITE_FULL'));
  await act(() => dialogs.showPrompt({ title: 'Rename', label: 'Name', onSubmit }));
  await userEvent.type(screen.getByLabelText('Name'), 'Heat 2');

  await pressButton('Save');

  expect(screen.getByText('That could not be saved. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Heat 2');
});

it('closes a menu when an item is pressed', async () => {
  const dialogs = await renderDialogs();
  const onPress = jest.fn();
  await act(() => dialogs.showMenu({ title: 'Heat 2', items: [{ label: 'Rename', onPress }] }));

  await userEvent.press(screen.getByRole('menuitem', { name: 'Rename' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Heat 2')).not.toBeOnTheScreen();
});
