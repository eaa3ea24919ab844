import { act, screen } from '@testing-library/react-native';

import { showToast } from '@/store/toastSlice';
import { renderApp } from '@dev/testing/renderApp';

it.each([
  ['below the header of a tab', '/sheets', { top: 62, left: 16 }],
  ['beside Back in the Marker Editor', '/video/unknown', { top: 4, left: 48 }],
])('positions a toast %s', async (_, url, expectedStyle) => {
  const { store } = await renderApp(url);

  await act(() => store.dispatch(showToast({ message: 'Start moved' })));

  expect(screen.getByTestId('toast-host')).toHaveStyle(expectedStyle);
});
