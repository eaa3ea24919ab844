import { useEffect, useState } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useServices } from '@/hooks/useServices';

import { FramePlayer, type FramePlayerOptions } from './FramePlayer';

/**
 * Returns a player whose state never re-renders the caller. `options` are read once, so key the
 * caller by clip. It is open only while its screen is focused and the app is in the foreground,
 * and it reopens on the same frame. A hidden player would hold one of the few hardware decoders,
 * and a paused Android player displays a later frame once its surface has been recreated.
 */
export function useFramePlayer(options: FramePlayerOptions, isScreenFocused = true): FramePlayer {
  const services = useServices();
  const [player] = useState(() => new FramePlayer(services, options));
  const isVisible = useIsInForeground() && isScreenFocused;

  useEffect(() => {
    if (!isVisible) return;
    player.open();
    return () => player.close();
  }, [isVisible, player]);

  return player;
}
