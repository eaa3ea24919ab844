import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsLandscape } from '@/hooks/useIsLandscape';
import { radii, sizes, spacing } from '@/theme';

import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export const SOLO_TITLE = 'Solo training';

type SoloLayoutProps = {
  isSetup: boolean;
  camera: ReactNode;
  /** Shown over the camera during setup. */
  cameraControls: ReactNode;
  children: ReactNode;
};

/**
 * Shows `camera` in a card during setup, and behind `children` during a session. It keeps its
 * position in the tree, so that starting a session does not restart the camera.
 */
export function SoloLayout({
  isSetup,
  camera,
  cameraControls,
  children,
}: SoloLayoutProps): ReactNode {
  const isLandscape = useIsLandscape();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const setupPaneStyle = isLandscape
    ? styles.landscapePane
    : [styles.portraitPane, isEnlarged && !isKeyboardVisible && styles.enlargedPane];
  return (
    <Screen hasGlow={isSetup} edges={isSetup ? undefined : []} style={isLandscape && styles.row}>
      <View style={isSetup ? setupPaneStyle : StyleSheet.absoluteFill} collapsable={false}>
        {isSetup && <ScreenHeader title={SOLO_TITLE} />}
        <View style={[styles.camera, isSetup && styles.card]} collapsable={false}>
          {camera}
          {isSetup && cameraControls}
          {isSetup && !isLandscape && (
            <IconButton
              icon={isEnlarged ? 'contract' : 'expand'}
              label={isEnlarged ? 'Shrink preview' : 'Enlarge preview'}
              variant="overlay"
              testID="enlarge-preview"
              style={styles.enlargeButton}
              onPress={() => setIsEnlarged(!isEnlarged)}
            />
          )}
        </View>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  portraitPane: { height: '34%', paddingBottom: spacing.xs },
  enlargedPane: { height: '72%' },
  enlargeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  landscapePane: { width: '48%', paddingBottom: spacing.sm },
  camera: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  card: { marginHorizontal: sizes.screenMargin, borderRadius: radii.card },
});
