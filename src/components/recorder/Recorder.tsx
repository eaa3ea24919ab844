import { LinearGradient } from 'expo-linear-gradient';
import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CameraZoomButton } from '@/components/camera/CameraZoomButton';
import { type CameraPreference, useCameraControls } from '@/components/camera/useCameraControls';
import { useFreeBytes } from '@/components/camera/useFreeBytes';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import type { CameraDevice } from '@/services/Camera';
import { selectSettings } from '@/store/settings/settingsSlice';
import { colors, sizes, spacing } from '@/theme';

import { CloseRecorderButton } from './CloseRecorderButton';
import { FrameRatePicker } from './FrameRatePicker';
import { LatestVideoButton } from './LatestVideoButton';
import { RecordButton } from './RecordButton';
import { RecordingCapacity } from './RecordingCapacity';
import { RecordingStatus } from './RecordingStatus';
import { useOpenSavedRecording } from './useOpenSavedRecording';
import { useRecorder } from './useRecorder';
import { CameraNotice } from '../camera/CameraNotice';
import { CameraView } from '../camera/CameraView';
import { SwitchCameraButton } from '../camera/SwitchCameraButton';

const SCRIM_COLORS = [colors.scrim, colors.transparent, colors.transparent, colors.scrim] as const;
const SCRIM_LOCATIONS = [0, 0.22, 0.68, 1] as const;

export function Recorder({ devices }: { devices: CameraDevice[] }): ReactNode {
  const { defaultFrameRate } = useAppSelector(selectSettings);
  const [preference, setPreference] = useState<CameraPreference>({
    cameraPosition: 'back',
    frameRate: defaultFrameRate,
  });
  const controls = useCameraControls(devices, preference, (changes) =>
    setPreference({ ...preference, ...changes }),
  );
  const freeBytes = useFreeBytes();
  const isLandscape = useIsLandscape();
  const { state, startRecording, stopRecording } = useRecorder();
  const isIdle = state.status === 'idle';

  usePreventRemove(!isIdle && state.status !== 'saved', stopRecording);
  useOpenSavedRecording(state);

  return (
    <View style={styles.fill}>
      <CameraView controls={controls} resizeMode="cover" />
      <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.scrim} />
      <SafeAreaView style={[styles.fill, isLandscape && styles.row]}>
        <View style={styles.main}>
          <View style={styles.topBar}>
            <View style={styles.slot}>{isIdle && <CloseRecorderButton variant="overlay" />}</View>
            <RecordingStatus state={state} />
            <View style={styles.slot}>
              <CameraZoomButton controls={controls} />
            </View>
          </View>
          <CameraNotice controls={controls} freeBytes={freeBytes} />
          <View style={styles.fill} />
          {isIdle && <FrameRatePicker controls={controls} />}
          <RecordingCapacity controls={controls} freeBytes={freeBytes} />
        </View>
        <View style={[styles.shutterBar, isLandscape && styles.shutterBarLandscape]}>
          <View style={styles.slot}>{isIdle && <LatestVideoButton />}</View>
          <RecordButton
            status={state.status}
            isCameraRunning={controls.status === 'running'}
            onStart={startRecording}
            onStop={stopRecording}
          />
          <View style={styles.slot}>{isIdle && <SwitchCameraButton controls={controls} />}</View>
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  main: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slot: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  shutterBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.sm,
  },
  shutterBarLandscape: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    paddingRight: sizes.screenMargin,
  },
});
