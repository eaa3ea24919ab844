import dayjs from 'dayjs';

import type { Video } from './types';
import { findRelativeDayName } from '../format/formatDate';

export type VideoListItem<Item> =
  { kind: 'day'; key: string; dayStartMs: number } | { kind: 'video'; key: string; video: Item };

export function getDayStartMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

/** Inserts a heading before each local calendar day. `videos` must be ordered newest first. */
export function groupVideosByDay<Item extends Pick<Video, 'id' | 'createdAt'>>(
  videos: readonly Item[],
): VideoListItem<Item>[] {
  const items: VideoListItem<Item>[] = [];
  let dayStartMs = Infinity;
  for (const video of videos) {
    if (video.createdAt < dayStartMs) {
      dayStartMs = getDayStartMs(video.createdAt);
      items.push({ kind: 'day', key: String(dayStartMs), dayStartMs });
    }
    items.push({ kind: 'video', key: video.id, video });
  }
  return items;
}

/** Formats as "Today", "Yesterday" or "Thursday 7 January", with the year if it is not current. */
export function formatDayHeading(timeMs: number, nowMs: number): string {
  const day = dayjs(timeMs);
  const template = day.isSame(nowMs, 'year') ? 'dddd D MMMM' : 'dddd D MMMM YYYY';
  return findRelativeDayName(timeMs, nowMs) ?? day.format(template);
}
