import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServices } from '@/hooks/useServices';
import { useTimingActivity } from '@/hooks/useTimingActivity';
import type { CameraPreviewProps } from '@/services/Camera';
import { colors } from '@/theme';

import type { CameraControls } from './useCameraControls';

type CameraViewProps = { controls: CameraControls; resizeMode: CameraPreviewProps['resizeMode'] };

/** Fills its parent with the preview. It keeps the screen awake and pauses uploads while focused. */
export function CameraView({ controls, resizeMode }: CameraViewProps): ReactNode {
  const { Preview } = useServices().camera;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  useKeepAwake(isFocused);
  useTimingActivity();

  const pinchGesture = usePinchGesture({
    disableReanimated: true,
    onUpdate: (event) => controls.scaleZoom(event.scaleChange),
  });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.frame} testID="camera-view">
        {isFocused && controls.status !== 'failed' && (
          <Preview
            position={controls.device.position}
            frameRate={controls.frameRate}
            zoom={controls.zoom}
            isActive={isInForeground}
            resizeMode={resizeMode}
            onStatusChange={controls.setStatus}
            onFpsSelected={controls.setSelectedFps}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.videoBackground,
  },
});
