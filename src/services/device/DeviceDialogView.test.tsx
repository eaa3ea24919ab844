import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { mockKeyboardHeight } from '@dev/testing/mockKeyboardHeight';

import { DeviceDialogView } from './DeviceDialogView';

it('raises a prompt by the keyboard height on Android only', async () => {
  mockKeyboardHeight(300);
  const input = {
    label: 'Name',
    value: '',
    errorMessage: null,
    onChangeText: jest.fn(),
    onSubmit: jest.fn(),
  };

  await render(
    <DeviceDialogView title="Rename" input={input} buttons={[]} onRequestClose={jest.fn()} />,
  );

  const dialog = screen.getByText('Rename').parent!.parent!;
  expect(StyleSheet.flatten(dialog.props.style).marginBottom).toBe(
    Platform.select({ android: 300, ios: undefined }),
  );
});
