import { createContext, use } from 'react';

import type { FinishResult, LapResult } from '@/domain/timing/results';
import type { Marker } from '@/domain/timing/types';
import type { Video } from '@/domain/video/types';

import type { FramePlayer } from '../player/FramePlayer';
import type { ScrubBarTick } from '../player/ScrubBar';

export type EditorContextValue = {
  video: Video;
  markers: readonly Marker[];
  start: Marker | null;
  finishResults: FinishResult[];
  lapResults: LapResult[];
  ticks: ScrubBarTick[];
  /** Holds the current frame, so that a step does not change this context. */
  player: FramePlayer;
};

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditorContext(): EditorContextValue {
  const value = use(EditorContext);
  if (!value) throw new Error('useEditorContext requires an EditorContext provider');
  return value;
}
