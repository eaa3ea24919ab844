import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImportVideo } from '@/components/videos/useImportVideo';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useServices } from '@/hooks/useServices';
import { sizes, spacing } from '@/theme';

import type { CameraAccessFailure } from './useCameraAccess';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { StateMessage } from '../ui/StateMessage';

const PERMISSION_MESSAGE =
  'Splitframe needs the camera to film your race and the microphone to hear the start. It uploads nothing unless you turn on backup.';

const CONTENT: Record<CameraAccessFailure, { icon: IconName; title: string; message: string }> = {
  cameraDenied: {
    icon: 'videocam-off',
    title: 'Camera access is off',
    message: PERMISSION_MESSAGE,
  },
  microphoneDenied: {
    icon: 'mic-off',
    title: 'Microphone access is off',
    message: PERMISSION_MESSAGE,
  },
  unavailable: {
    icon: 'videocam-off',
    title: 'No camera found',
    message: 'Splitframe cannot use a camera on this device. You can still time an imported video.',
  },
};

export function CameraAccessMessage({ failure }: { failure: CameraAccessFailure }): ReactNode {
  const { systemSettings } = useServices();
  const { startImport, isImporting } = useImportVideo();
  const isLandscape = useIsLandscape();
  const isDenied = failure !== 'unavailable';
  return (
    <>
      <StateMessage {...CONTENT[failure]} />
      <View style={[styles.actions, isLandscape && styles.row]}>
        {isDenied && (
          <Button
            label="Open settings"
            testID="open-settings"
            style={isLandscape && styles.rowItem}
            onPress={() => systemSettings.openAppSettings()}
          />
        )}
        <Button
          label="Import a video instead"
          variant={isDenied ? 'secondary' : 'primary'}
          isLoading={isImporting}
          testID="import-instead"
          style={isLandscape && styles.rowItem}
          onPress={() => startImport()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  row: { flexDirection: 'row-reverse' },
  rowItem: { flex: 1 },
});
