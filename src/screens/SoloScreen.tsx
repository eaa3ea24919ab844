import type { ReactNode } from 'react';

import { CameraGate } from '@/components/camera/CameraGate';
import { SOLO_TITLE } from '@/components/solo/SoloLayout';
import { SoloTraining } from '@/components/solo/SoloTraining';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SoloScreen(): ReactNode {
  return (
    <CameraGate header={<ScreenHeader title={SOLO_TITLE} />}>
      {(devices) => <SoloTraining devices={devices} />}
    </CameraGate>
  );
}
