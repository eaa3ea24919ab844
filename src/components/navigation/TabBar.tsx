import { BlurView, type BlurViewProps } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useTabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { colors, radii, sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const TABS = [
  { name: 'videos', href: '/', label: 'Videos', icon: 'film' },
  { name: 'sheets', href: '/sheets', label: 'Sheets', icon: 'grid' },
  { name: 'stopwatch', href: '/stopwatch', label: 'Stopwatch', icon: 'stopwatch' },
  { name: 'settings', href: '/settings', label: 'Settings', icon: 'settings' },
] as const;

/** Hides the strip of a list that scrolls between the bar and the bottom of the screen. */
const FADE_COLORS = [colors.transparent, colors.surface, colors.surface] as const;

function TabButton({ name, label, icon }: (typeof TABS)[number]): ReactNode {
  const { isFocused, onPress } = useTabTrigger({ name }).triggerProps;
  const color = isFocused ? 'accentText' : 'onSurfaceSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      testID={`tab-${name}`}
      style={styles.tab}
      onPress={onPress}
    >
      <Icon name={isFocused ? icon : `${icon}-outline`} size={21} color={color} />
      <AppText variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ blurTarget }: Pick<BlurViewProps, 'blurTarget'>): ReactNode {
  const { bottom } = useTabBarLayout();
  return (
    <>
      <LinearGradient
        colors={FADE_COLORS}
        style={[styles.fade, { height: bottom + sizes.tabBar }]}
      />
      <View style={[styles.bar, { bottom }]}>
        <BlurView
          tint="dark"
          intensity={40}
          blurTarget={blurTarget}
          blurMethod="dimezisBlurViewSdk31Plus"
          style={StyleSheet.absoluteFill}
        />
        <View role="tablist" style={styles.tabs}>
          {TABS.map((tab) => (
            <TabButton key={tab.name} {...tab} />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: sizes.tabBarInset,
    right: sizes.tabBarInset,
    height: sizes.tabBar,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: 6, backgroundColor: colors.tabBar },
  tab: { flexGrow: 1, minWidth: 68, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
