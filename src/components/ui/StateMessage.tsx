import type { ReactNode } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

/** A phone in landscape has room only for the text and the buttons. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 480;

type StateMessageProps = {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A centered empty, error, permission or locked state that fills its parent. */
export function StateMessage({
  icon,
  title,
  message,
  children,
  style,
}: StateMessageProps): ReactNode {
  const isCompact = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isCompact && styles.compact, style]}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {!isCompact && (
        <View style={styles.icon}>
          <IconTile icon={icon} size={92} />
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceMuted" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  compact: { paddingVertical: 0 },
  icon: { marginBottom: spacing.xl },
  title: { textAlign: 'center' },
  message: { marginTop: spacing.sm, maxWidth: 400, textAlign: 'center' },
  actions: { marginTop: spacing.xl, width: '100%', maxWidth: 400, gap: spacing.sm },
});
