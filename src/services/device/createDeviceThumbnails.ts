import type { Thumbnails } from '../Thumbnails';

export function createDeviceThumbnails(): Thumbnails {
  return {};
}
