import { screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

async function renderCrashedRecorder() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  const acquireLock = jest.spyOn(services.keepAwake, 'acquireLock').mockImplementation(() => {
    throw new Error('acquireLock failed');
  });
  const { user } = await renderApp('/record', services);
  await screen.findByText('Something went wrong');
  return { user, acquireLock };
}

it('goes back from a screen that throws', async () => {
  const { user } = await renderCrashedRecorder();

  await user.press(screen.getByRole('button', { name: 'Go back' }));

  expect(await screen.findByRole('heading', { name: 'Videos' })).toBeOnTheScreen();
});

it('renders the screen again on retry', async () => {
  const { user, acquireLock } = await renderCrashedRecorder();
  acquireLock.mockRestore();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
});
