import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Lays out a ScrollView that is scrolled by 30 and ends at y = 300. Returns its scrollTo mock. */
async function layOutScrollView({ inputBottom = 0, containsInput = true }) {
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  const scrollView = {
    scrollTop: 30,
    scrollTo: jest.fn(),
    contains: () => containsInput,
    getBoundingClientRect: () => ({ bottom: 300 }),
  };
  jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never);
  const { result } = await renderHook(useFocusedInputScroll);
  result.current.ref.current = scrollView as never;
  result.current.onLayout();
  return scrollView.scrollTo;
}

it('scrolls a focused input below the viewport into view', async () => {
  const scrollTo = await layOutScrollView({ inputBottom: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 138, animated: false });
});

it('keeps the offset when the focused input is visible', async () => {
  const scrollTo = await layOutScrollView({ inputBottom: 250 });

  expect(scrollTo).not.toHaveBeenCalled();
});

it('ignores a focused input outside the ScrollView', async () => {
  const scrollTo = await layOutScrollView({ inputBottom: 400, containsInput: false });

  expect(scrollTo).not.toHaveBeenCalled();
});
