import type { Video } from './types';
import { getDayStartMs } from '../getDayStartMs';

export type VideoListItem<Item> =
  { kind: 'day'; key: string; dayStartMs: number } | { kind: 'video'; key: string; video: Item };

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
