import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { StopwatchBody } from '@/components/stopwatch/StopwatchBody';
import { StopwatchControls } from '@/components/stopwatch/StopwatchControls';
import { TargetSheetChip } from '@/components/stopwatch/TargetSheetChip';
import { TabScreen } from '@/components/ui/TabScreen';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { sizes, spacing } from '@/theme';

const MAX_CONTROLS_HEIGHT = 76;
const CONTROLS_HEIGHT_RATIO = 0.095;

export function StopwatchScreen(): ReactNode {
  // Also before Start, so that the phone does not lock while the user waits for the race to start.
  useKeepAwake(useIsFocused());
  const { height } = useWindowDimensions();
  const controlsHeight = Math.min(MAX_CONTROLS_HEIGHT, Math.round(height * CONTROLS_HEIGHT_RATIO));

  // Lap and Stop stay above the keyboard while a name is typed during a run.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const paddingBottom = Math.max(useTabBarLayout().contentInset, keyboardHeight + spacing.sm);

  return (
    <TabScreen title="Stopwatch" action={<TargetSheetChip />}>
      <View style={[styles.content, { paddingBottom }]}>
        <StopwatchBody />
        <StopwatchControls height={controlsHeight} />
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
