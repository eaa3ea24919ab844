import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

type TabBarLayout = {
  /** The distance from the bottom of the screen to the tab bar. */
  bottom: number;
  /** The bottom padding that keeps a tab's content clear of the tab bar. */
  contentInset: number;
  /** Centers an empty or error state between the tab's title and the tab bar. */
  stateStyle: { paddingBottom: number };
};

export function useTabBarLayout(): TabBarLayout {
  const bottom = Math.max(useSafeAreaInsets().bottom, sizes.tabBarInset);
  const contentInset = bottom + sizes.tabBar + spacing.lg;
  return { bottom, contentInset, stateStyle: { paddingBottom: contentInset + spacing.lg } };
}
