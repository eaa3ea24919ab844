import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { sizes } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Replaces the default navigation. */
  onBack?(): void;
  /** IconButtons shown at the trailing edge. */
  children?: ReactNode;
};

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" testID="back" onPress={onBack ?? goBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  titles: { flex: 1 },
});
