import { screen, within } from '@testing-library/react-native';

import { CLIP_DIRECTORY, THUMBNAIL_DIRECTORY } from '@/domain/video/clipPaths';
import { YEARLY_PRODUCT_ID } from '@dev/fakes/FakeBilling';
import { startPremiumApp } from '@dev/testing/activatePremium';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { startTestApp } from '@dev/testing/startTestApp';

it('opens the purchase screen from the premium status', async () => {
  const { user, getPathname } = await renderApp('/settings');

  await user.press(await screen.findByRole('button', { name: /^Premium, Free plan/ }));

  expect(getPathname()).toBe('/premium');
});

it('restores a subscription from the store account', async () => {
  const { user, services } = await renderApp('/settings');
  await services.billing.purchase(YEARLY_PRODUCT_ID);

  await user.press(await screen.findByRole('button', { name: 'Restore purchase' }));

  expect(await screen.findByText('Active until 9 Jan 2028')).toBeOnTheScreen();
});

it('offers Restore to a subscriber', async () => {
  const app = await startPremiumApp();

  await renderApp('/settings', app.services);

  expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
});

it('changes the default frame rate', async () => {
  const { user, store } = await renderApp('/settings');

  await user.press(await screen.findByRole('button', { name: 'Default frame rate, 60 fps' }));
  await user.press(screen.getByRole('menuitem', { name: '120 fps' }));

  expect(store.getState().settings.defaultFrameRate).toBe(120);
});

it('breaks down the storage used', async () => {
  const { services } = await startTestApp();
  await jest.advanceTimersByTimeAsync(0);
  await services.files.appendBytes(`${CLIP_DIRECTORY}/a.mp4`, new Uint8Array(3_000_000));
  await services.files.appendBytes(`${CLIP_DIRECTORY}/b.mp4`, new Uint8Array(2_000_000));
  await services.files.appendBytes(`${THUMBNAIL_DIRECTORY}/a.jpg`, new Uint8Array(900_000));
  const { user } = await renderApp('/settings', services);

  await user.press(await screen.findByRole('button', { name: 'Storage used, 6 MB' }));

  expect(await screen.findByTestId('storage-sheet')).toHaveTextContent(
    /2 videos5 MBSheets and marks\d+ KBThumbnails and other files900 KB/,
  );
});

it('measures the storage again each time that the tab is shown', async () => {
  const { user, services } = await renderApp('/settings');
  await user.press(screen.getByRole('tab', { name: 'Sheets' }));
  await services.files.appendBytes(`${CLIP_DIRECTORY}/a.mp4`, new Uint8Array(3_000_000));

  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('button', { name: 'Storage used, 3 MB' })).toBeOnTheScreen();
});

it('offers a retry if the storage cannot be measured', async () => {
  const services = createTestServices();
  jest.spyOn(services.files, 'getFreeBytes').mockRejectedValueOnce(new Error('statfs failed'));
  const { user } = await renderApp('/settings', services);
  await user.press(await screen.findByRole('button', { name: 'Storage used' }));
  const sheet = within(await screen.findByTestId('storage-sheet'));

  await user.press(sheet.getByRole('button', { name: 'Try again' }));

  expect(await sheet.findByText('0 videos')).toBeOnTheScreen();
});
