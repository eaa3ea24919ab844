import { render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';

import { mockKeyboardHeight } from '@dev/testing/mockKeyboardHeight';

import { BottomSheet } from './BottomSheet';

it.each([
  { width: 844, height: 390, keyboardHeight: 209, expected: ['Field'] },
  { width: 844, height: 390, keyboardHeight: 0, expected: ['Title', 'Field', 'Footer'] },
  { width: 360, height: 640, keyboardHeight: 300, expected: ['Title', 'Field', 'Footer'] },
  { width: 1280, height: 800, keyboardHeight: 400, expected: ['Title', 'Field', 'Footer'] },
])(
  'shows $expected in a $width × $height window with a keyboard height of $keyboardHeight',
  async ({ width, height, keyboardHeight, expected }) => {
    Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
    mockKeyboardHeight(keyboardHeight);

    await render(
      <BottomSheet title="Title" footer={<Text>Footer</Text>} onClose={jest.fn()}>
        <Text>Field</Text>
      </BottomSheet>,
    );

    const texts = screen.getAllByText(/Title|Field|Footer/).map(({ props }) => props.children);
    expect(texts).toEqual(expected);
  },
);
