import type { ReactNode } from 'react';

import { findRelativeDayName, formatShortDate, formatTimeOfDay } from '@/domain/format/formatDate';
import { getFilmedFps } from '@/domain/video/frameRate';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';

import { describeSlowMotion } from './describeSlowMotion';
import { EditorButtons } from './EditorButtons';
import { useEditorContext } from './EditorContext';
import { ScreenHeader } from '../ui/ScreenHeader';

export function EditorHeader(): ReactNode {
  const { video } = useEditorContext();
  const todayMs = useTodayStartMs();
  const day =
    findRelativeDayName(video.createdAt, todayMs) ?? formatShortDate(video.createdAt, todayMs);
  const dateText = `${day} ${formatTimeOfDay(video.createdAt)}`;
  const rateText = `${getFilmedFps(video)} fps`;
  // The factor changes every time on screen, so it must not be the part that is truncated.
  const details =
    video.slowMotionFactor > 1
      ? [describeSlowMotion(video.slowMotionFactor), rateText, dateText]
      : [dateText, rateText];

  return (
    <ScreenHeader title={video.title} subtitle={details.join(' · ')}>
      <EditorButtons />
    </ScreenHeader>
  );
}
