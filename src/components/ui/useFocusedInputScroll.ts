import { type ComponentRef, type RefObject, useRef } from 'react';
import { type ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

type ScrollViewRef = ComponentRef<typeof ScrollView>;
type FocusedInputScrollProps = { ref: RefObject<ScrollViewRef | null>; onLayout(): void };

/**
 * Returns the props that keep the focused input visible in a ScrollView that shrinks above the
 * keyboard. iOS scrolls to an input only when it gains focus, which precedes the resize.
 */
export function useFocusedInputScroll(): FocusedInputScrollProps {
  const ref = useRef<ScrollViewRef>(null);

  function scrollToFocusedInput(): void {
    if (!KeyboardController.isVisible()) return;
    const scrollView = ref.current;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !scrollView?.contains(input)) return;

    const inputBottom = input.getBoundingClientRect().bottom + spacing.sm;
    const overflow = inputBottom - scrollView.getBoundingClientRect().bottom;
    if (overflow > 0) scrollView.scrollTo({ y: scrollView.scrollTop + overflow, animated: false });
  }

  return { ref, onLayout: scrollToFocusedInput };
}
