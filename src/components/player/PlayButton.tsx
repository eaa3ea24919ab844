import { memo, type ReactNode } from 'react';

import { isOnLastFrame, type Transport } from './Transport';
import { useTransportState } from './useTransportState';
import { IconButton } from '../ui/IconButton';

export const PlayButton = memo(function PlayButton({
  transport,
}: {
  transport: Transport;
}): ReactNode {
  const isPlaying = useTransportState(transport, (state) => state.isPlaying);

  function startPlayback(): void {
    if (isOnLastFrame(transport)) transport.seekToFrame(0);
    transport.play();
  }

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      variant="filled"
      testID="play-pause"
      onPress={() => (isPlaying ? transport.pause() : startPlayback())}
    />
  );
});
