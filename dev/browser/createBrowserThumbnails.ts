import type { Thumbnails } from '@/services/Thumbnails';

export function createBrowserThumbnails(): Thumbnails {
  return {};
}
