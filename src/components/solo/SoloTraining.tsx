import type { ReactNode } from 'react';

import { useCameraControls } from '@/components/camera/useCameraControls';
import { useFreeBytes } from '@/components/camera/useFreeBytes';
import { usePremiumGate } from '@/components/premium/usePremiumGate';
import { createSoloPlan } from '@/domain/solo/soloPlan';
import type { SoloSettings } from '@/domain/solo/soloSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { CameraDevice } from '@/services/Camera';
import { selectSettings } from '@/store/settings/settingsSlice';
import { updateSettings } from '@/store/settings/settingsThunks';

import { SoloCameraControls } from './SoloCameraControls';
import { SoloLayout } from './SoloLayout';
import { SoloSessionView } from './SoloSessionView';
import { SoloSetupForm } from './SoloSetupForm';
import { useSoloSession } from './useSoloSession';
import { CameraNotice } from '../camera/CameraNotice';
import { CameraView } from '../camera/CameraView';

export function SoloTraining({ devices }: { devices: CameraDevice[] }): ReactNode {
  const dispatch = useAppDispatch();
  const { solo: settings, defaultFrameRate } = useAppSelector(selectSettings);
  const controls = useCameraControls(
    devices,
    { cameraPosition: settings.cameraPosition, frameRate: settings.frameRate ?? defaultFrameRate },
    changeSettings,
  );
  const freeBytes = useFreeBytes();
  const { state, isStarting, startSession, sendCommand } = useSoloSession();
  const runWithAccess = usePremiumGate();
  const runUnlessDoubleTap = useDoubleTapGuard();

  function changeSettings(changes: Partial<SoloSettings>): void {
    void dispatch(updateSettings({ solo: { ...settings, ...changes } }));
  }

  function requestStart(): void {
    runWithAccess({ feature: 'solo', clipCount: settings.clipCount }, () =>
      startSession(createSoloPlan(settings)),
    );
  }

  const notice = <CameraNotice controls={controls} freeBytes={freeBytes} />;
  return (
    <SoloLayout
      isSetup={state === null}
      camera={<CameraView controls={controls} resizeMode={state ? 'cover' : 'contain'} />}
      cameraControls={<SoloCameraControls controls={controls} />}
    >
      {state ? (
        <SoloSessionView
          state={state}
          notice={notice}
          onExtendRest={() => sendCommand({ type: 'extendRest' })}
          onCommand={(command) => runUnlessDoubleTap(() => sendCommand(command))}
        />
      ) : (
        <SoloSetupForm
          settings={settings}
          frameRate={controls.frameRate}
          freeBytes={freeBytes}
          notice={notice}
          isCameraRunning={controls.status === 'running'}
          isStarting={isStarting}
          onChange={changeSettings}
          onStart={() => runUnlessDoubleTap(requestStart)}
        />
      )}
    </SoloLayout>
  );
}
