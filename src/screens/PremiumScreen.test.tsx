import { act, screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/timeUnits';
import { activatePremium, startPremiumApp } from '@dev/testing/activatePremium';
import { createTestServices, relaunchServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { findButton } from '@dev/testing/screenHelpers';
import { addTestSheet } from '@dev/testing/sheets/addTestSheet';
import { startTestApp } from '@dev/testing/startTestApp';

it('subscribes for a year by default', async () => {
  const { user } = await renderApp('/premium');

  await user.press(await findButton('Subscribe'));

  expect(await screen.findByText(/Active until 9 Jan 2028/)).toBeOnTheScreen();
});

it('subscribes to the selected product', async () => {
  const { user } = await renderApp('/premium');

  await user.press(await screen.findByRole('radio', { name: 'Monthly, $2.99' }));
  await user.press(await findButton('Subscribe'));

  expect(await screen.findByText(/Active until 9 Feb 2027/)).toBeOnTheScreen();
});

it('starts one purchase on a double tap', async () => {
  const { user, services } = await renderApp('/premium');
  const purchase = jest.spyOn(services.billing, 'purchase').mockReturnValue(new Promise(() => {}));

  await user.press(await findButton('Subscribe'));
  await user.press(await findButton('Subscribe'));

  expect(purchase).toHaveBeenCalledTimes(1);
});

it.each([
  { fault: 'purchaseCancelled', expected: /Purchase cancelled/ },
  { fault: 'purchaseRefused', expected: /The payment was refused/ },
  { fault: 'offline', expected: /You are offline/ },
] as const)('explains a purchase that fails with $fault', async ({ fault, expected }) => {
  const { user, services } = await renderApp('/premium');
  const subscribeButton = await findButton('Subscribe');
  await act(() => services.faults.setActive(fault));

  await user.press(subscribeButton);

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('says when there is nothing to restore', async () => {
  const { user } = await renderApp('/premium');

  await user.press(await findButton('Restore'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Nothing to restore/);
});

it('offers no purchase while purchases are unavailable', async () => {
  const services = createTestServices();
  services.faults.setActive('billingUnavailable');

  await renderApp('/premium', services);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Purchases are not available/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

it('loads the products when the network returns', async () => {
  const services = createTestServices();
  services.faults.setActive('offline');
  await renderApp('/premium', services);
  await screen.findByText(/You are offline/);

  await act(() => services.faults.setActive('offline', false));

  expect(await screen.findByRole('radio', { name: 'Yearly, $19.99' })).toBeChecked();
});

it('asks a subscriber who was offline for 7 days to connect', async () => {
  const app = await startPremiumApp();
  app.services.faults.setActive('offline');
  app.services.clock.shiftWallTime(7 * MS_PER_DAY);

  await renderApp('/premium', relaunchServices(app.services));

  expect(await screen.findByRole('alert')).toHaveTextContent(/has not been checked for 7 days/);
});

describe('opened by a gated action', () => {
  async function requestCsvExport() {
    const app = await startTestApp();
    const sheet = await addTestSheet(app, { rows: [['Maya']] });
    const view = await renderApp(`/sheet/${sheet.id}`, app.services);
    await view.user.press(await screen.findByTestId('export-csv'));
    return view;
  }

  it('continues with the action after a purchase', async () => {
    const { user } = await requestCsvExport();

    await user.press(await findButton('Subscribe'));

    expect(await screen.findByRole('heading', { name: 'Export CSV' })).toBeOnTheScreen();
  });

  it('drops the action when it is closed', async () => {
    const app = await requestCsvExport();

    await app.user.press(await findButton('Close'));
    await act(() => activatePremium(app));

    expect(screen.getByTestId('export-csv')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Export CSV' })).toBeNull();
  });
});
