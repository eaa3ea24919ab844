import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useFramePlayer } from '@/components/player/useFramePlayer';
import { calculateOffsetMs, type CompareClip } from '@/domain/compare/compareClip';
import { mapPair, type Pair } from '@/domain/compare/pair';
import { createTimeline } from '@/domain/compare/timeline';

import { LockedTransport } from './LockedTransport';
import type { FramePlayer } from '../player/FramePlayer';

type Lock = { transport: LockedTransport; offsetMs: number };

export type Comparison = {
  clips: Pair<CompareClip>;
  players: Pair<FramePlayer>;
  /** Null while the players move separately. */
  lock: Lock | null;
  toggleLock(): void;
  returnToStarts(): void;
};

function useClipPlayer({ video, frameTable, startFrameIndex }: CompareClip): FramePlayer {
  return useFramePlayer(
    { path: video.localUri, frameTable, initialFrameIndex: startFrameIndex, isMuted: true },
    useIsFocused(),
  );
}

/** Opens both clips, locked at their start markers. Key the caller by the clips. */
export function useComparison(clips: Pair<CompareClip>): Comparison {
  const players = [useClipPlayer(clips[0]), useClipPlayer(clips[1])] as const;
  const startFrameIndexes = mapPair(clips, (clip) => clip.startFrameIndex);

  function createLock(frameIndexes: Pair<number>, speed?: number): Lock {
    return {
      transport: new LockedTransport(createTimeline(clips, frameIndexes), players, speed),
      offsetMs: calculateOffsetMs(clips, frameIndexes),
    };
  }

  const [lock, setLock] = useState(() => createLock(startFrameIndexes));
  const [isLocked, setIsLocked] = useState(true);
  const { transport } = lock;
  useEffect(() => () => transport.pause(), [transport]);

  function pausePlayers(): void {
    transport.pause();
    players.forEach((player) => player.pause());
  }

  function toggleLock(): void {
    const { speed } = transport.getState();
    pausePlayers();
    if (isLocked) {
      players.forEach((player) => player.setSpeed(speed));
    } else if (!transport.arePlayersAligned()) {
      // Unmoved players keep their lock: at different frame rates, a new one would shift the offset.
      setLock(
        createLock(
          mapPair(players, (player) => player.getState().frameIndex),
          speed,
        ),
      );
    }
    setIsLocked(!isLocked);
  }

  function returnToStarts(): void {
    pausePlayers();
    players.forEach((player, index) => player.seekToFrame(startFrameIndexes[index]));
    setLock(createLock(startFrameIndexes, transport.getState().speed));
  }

  return { clips, players, lock: isLocked ? lock : null, toggleLock, returnToStarts };
}
