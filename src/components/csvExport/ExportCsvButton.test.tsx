import { act, screen, waitFor } from '@testing-library/react-native';

import { activatePremium } from '@dev/testing/activatePremium';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenHelpers';
import { addTestSheet } from '@dev/testing/sheets/addTestSheet';
import { startTestApp } from '@dev/testing/startTestApp';

const EXPORT_PATH = 'media/temporary/100 m season 2027-01-09.csv';

async function pressExport({ isPremium = true, services = createTestServices() } = {}) {
  const testApp = await startTestApp(services);
  if (isPremium) await activatePremium(testApp);
  const { id } = await addTestSheet(testApp, { rows: [['Maya', '2027-01-09', '1:02.340']] });
  const app = await renderApp(`/sheet/${id}`, services);
  await pressControl('button', 'Export CSV');
  return app;
}

it('opens the purchase screen for a free user', async () => {
  const { getPathname } = await pressExport({ isPremium: false });

  expect(getPathname()).toBe('/premium');
  expect(screen.queryByTestId('csv-export-panel')).toBeNull();
});

it('continues to the export after a purchase', async () => {
  await pressExport({ isPremium: false });

  await pressControl('button', 'Subscribe');

  expect(await screen.findByRole('button', { name: 'Share CSV' })).toBeOnTheScreen();
});

it("exports in the phone's locale and the chosen time format", async () => {
  const services = createTestServices();
  services.locale.decimalMark = ',';
  await pressExport({ services });

  await pressControl('radio', 'Plain seconds, 62,340');
  await pressControl('button', 'Share CSV');

  await waitFor(() => expect(screen.queryByTestId('csv-export-panel')).toBeNull());
  expect(Buffer.from(services.files.readFile(EXPORT_PATH)).toString()).toContain(
    'Maya;2027-01-09;"62,340"',
  );
});

it('shares nothing after Cancel', async () => {
  const { services } = await pressExport();
  const pendingWrite = Promise.withResolvers<void>();
  jest.spyOn(services.files, 'appendBytes').mockReturnValue(pendingWrite.promise);
  await pressControl('button', 'Share CSV');
  await screen.findByText('0 of 1 row');

  await pressControl('button', 'Cancel');
  await act(async () => pendingWrite.resolve());

  expect(await screen.findByRole('button', { name: 'Share CSV' })).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

it('shows an error when the file cannot be written', async () => {
  const { services } = await pressExport();
  jest.spyOn(services.files, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('button', 'Share CSV');

  expect(await screen.findByText(/^The sheet could not be exported/)).toBeOnTheScreen();
});
