import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

it.each(['Sheets', 'Stopwatch', 'Settings'])('opens the %s tab', async (name) => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name }));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('returns to Videos from an unknown link', async () => {
  const { user } = await renderApp('/unknown');

  await user.press(screen.getByRole('button', { name: 'Go to Videos' }));

  expect(await screen.findByRole('heading', { name: 'Videos' })).toBeOnTheScreen();
});
