import '@shopify/flash-list/jestSetup';

import { userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';

import { createTestServices } from './createTestServices';
import { startTestApp } from './startTestApp';

/** Renders the real routes at `initialUrl`. */
export async function renderApp(initialUrl = '/', services = createTestServices()) {
  const app = await startTestApp(services);
  const view = await renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={app.store}>
        {children}
      </AppProviders>
    ),
  });
  return {
    ...app,
    user: userEvent.setup(),
    getPathname: view.getPathname,
    getSearchParams: view.getSearchParams,
    unmount: view.unmount,
  };
}
