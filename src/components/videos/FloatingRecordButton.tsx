import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { colors, sizes, spacing } from '@/theme';

import { IconButton } from '../ui/IconButton';

export function FloatingRecordButton(): ReactNode {
  const { contentInset } = useTabBarLayout();
  return (
    <IconButton
      icon="videocam"
      label="Record a video"
      variant="accent"
      size={sizes.floatingButton}
      testID="open-recorder"
      style={[styles.button, { bottom: contentInset }]}
      onPress={() => router.navigate('/record')}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.screenMargin + spacing.xs,
    boxShadow: `0 6px 24px 6px ${colors.accentTint}`,
  },
});
