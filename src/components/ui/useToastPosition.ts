import { useSegments } from 'expo-router';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

/**
 * A toast covers neither Back nor the controls at the bottom, so it sits below the header. In the
 * Marker Editor that would hide the frame being marked, so there it sits beside Back.
 */
export function useToastPosition(): ViewStyle {
  const { top, left, right } = useSafeAreaInsets();
  const isMarkerEditor = useSegments()[0] === 'video';
  if (isMarkerEditor) {
    return {
      top: top + spacing.xs,
      left: left + sizes.touchTarget + spacing.xs,
      right: right + spacing.sm,
      alignItems: 'flex-start',
    };
  }
  return {
    top: top + sizes.header + spacing.sm,
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    alignItems: 'center',
  };
}
