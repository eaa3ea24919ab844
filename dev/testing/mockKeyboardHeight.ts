import { useKeyboardState } from 'react-native-keyboard-controller';

/** Sets what useKeyboardState reports from the next render on. A `height` of 0 means hidden. */
export function mockKeyboardHeight(height: number) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector!({ height, isVisible: height > 0 } as never));
}
