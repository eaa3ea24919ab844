import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { Overlay, OverlayHost } from './Overlay';

const ROUTES = {
  _layout: () => (
    <OverlayHost>
      <Stack />
    </OverlayHost>
  ),
  index: () => (
    <>
      <Text>First screen</Text>
      <Overlay>
        <Text>Panel</Text>
      </Overlay>
    </>
  ),
  settings: () => <Text>Second screen</Text>,
};

it('hides the screen beneath it from accessibility', async () => {
  await renderRouter(ROUTES);

  expect(screen.getByText('Panel')).toBeOnTheScreen();
  expect(screen.queryByText('First screen')).not.toBeOnTheScreen();
});

it('exposes the next screen when its own screen loses focus', async () => {
  await renderRouter(ROUTES);

  await act(() => router.navigate('/settings'));

  expect(screen.queryByText('Panel')).not.toBeOnTheScreen();
  expect(screen.getByText('Second screen')).toBeOnTheScreen();
});
