import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { colors, spacing } from '@/theme';

import { PhoneFrame } from './PhoneFrame';

const PHONE_FRAME_QUERY = '?frame=phone';
/** The width of the largest phone in landscape. */
const MAX_APP_WIDTH = 932;
/** Leaves a margin beside the app that fits the button for the phone frame. */
const MIN_WINDOW_WIDTH_FOR_BUTTON = 1240;

/** Centers the app in a wide browser window. PHONE_FRAME_QUERY shows it in a phone frame instead. */
export function PreviewLayout({ children }: { children: ReactNode }): ReactNode {
  const { width } = useWindowDimensions();
  if (window.location.search === PHONE_FRAME_QUERY) return <PhoneFrame />;
  return (
    <View style={styles.page}>
      <View style={styles.app}>{children}</View>
      {width >= MIN_WINDOW_WIDTH_FOR_BUTTON && (
        <Chip
          label="Phone size"
          icon="phone-portrait-outline"
          style={styles.button}
          onPress={() => window.location.replace(`/${PHONE_FRAME_QUERY}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  app: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  button: { position: 'absolute', top: spacing.md, right: spacing.lg },
});
