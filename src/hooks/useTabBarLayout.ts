import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

type TabBarLayout = {
  /** The distance from the bottom of the screen to the tab bar. */
  bottom: number;
  /** The bottom padding that keeps a tab's content clear of the tab bar. */
  contentInset: number;
};

export function useTabBarLayout(): TabBarLayout {
  const bottom = Math.max(useSafeAreaInsets().bottom, sizes.tabBarInset);
  return { bottom, contentInset: bottom + sizes.tabBar + spacing.lg };
}
