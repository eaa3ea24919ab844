import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { startTestApp } from '@dev/testing/startTestApp';

it('shows the target sheet only after the sheet list has loaded', async () => {
  const { services } = await startTestApp();
  services.faults.setActive('databaseBlocked');
  await renderApp('/stopwatch', services);
  expect(screen.queryByRole('button', { name: /^Log runs to/ })).not.toBeOnTheScreen();

  services.faults.setActive('databaseBlocked', false);

  expect(await screen.findByRole('button', { name: 'Log runs to Manual log' })).toBeOnTheScreen();
});
