import { memo, type ReactNode } from 'react';

import { useDialogs } from '@/hooks/useDialogs';

import type { Transport } from './Transport';
import { useTransportState } from './useTransportState';
import { Chip } from '../ui/Chip';

const PLAYBACK_SPEEDS = [0.25, 0.5, 1, 1.5, 2];

export const SpeedButton = memo(function SpeedButton({
  transport,
}: {
  transport: Transport;
}): ReactNode {
  const { showMenu } = useDialogs();
  const currentSpeed = useTransportState(transport, (state) => state.speed);

  function showSpeedMenu(): void {
    showMenu({
      title: 'Playback speed',
      items: PLAYBACK_SPEEDS.map((speed) => ({
        label: `${speed}×`,
        isSelected: speed === currentSpeed,
        onPress: () => transport.setSpeed(speed),
      })),
    });
  }

  return (
    <Chip
      label={`${currentSpeed}×`}
      aria-label={`Playback speed, ${currentSpeed}×`}
      testID="playback-speed"
      onPress={showSpeedMenu}
    />
  );
});
