import { useEffect, useState } from 'react';

import { FramePlayer, type FramePlayerOptions } from '@/components/player/FramePlayer';

import { useServices } from './useServices';

/**
 * Returns a player that is open while the caller is mounted. Its state never re-renders the caller.
 * `options` are read once, so key the caller by clip.
 */
export function useFramePlayer(options: FramePlayerOptions): FramePlayer {
  const services = useServices();
  const [player] = useState(() => new FramePlayer(services, options));

  useEffect(() => {
    player.open();
    const unsubscribe = services.appLifecycle.subscribe((isInForeground) => {
      // Android discards the video surface in the background, and a seek redraws the frame.
      if (isInForeground) player.seekToFrame(player.getState().frameIndex);
      else player.pause();
    });
    return () => {
      unsubscribe();
      player.close();
    };
  }, [player, services]);

  return player;
}
