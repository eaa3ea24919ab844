import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, type ColorToken, radii, sizes, spacing } from '@/theme';

const SIDE_PANEL_WIDTH = 350;

type EditorPanelProps = {
  edge?: 'bottom' | 'right';
  color?: ColorToken;
  children: ReactNode;
  testID: string;
};

/** A panel docked to the grid. Its content scrolls if the keyboard leaves too little room. */
export function EditorPanel({
  edge = 'bottom',
  color = 'surfaceControl',
  children,
  testID,
}: EditorPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  // The background extends under the side insets, which the screen pads.
  const insetStyle = {
    paddingBottom: insets.bottom,
    marginRight: -insets.right,
    paddingRight: insets.right,
    ...(edge === 'bottom' && { marginLeft: -insets.left, paddingLeft: insets.left }),
  };
  return (
    <View testID={testID} style={[styles[edge], insetStyle, { backgroundColor: colors[color] }]}>
      <ScrollView
        alwaysBounceVertical={false}
        scrollsToTop={false}
        keyboardShouldPersistTaps="always"
        style={edge === 'right' && styles.sideContent}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: {
    flexShrink: 1,
    boxShadow: `0 -1px 0 ${colors.border}`,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  right: {
    boxShadow: `-1px 0 0 ${colors.border}`,
    borderTopLeftRadius: radii.card,
    borderBottomLeftRadius: radii.card,
  },
  sideContent: { width: SIDE_PANEL_WIDTH },
  content: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
});
