import { listVideoSummaries } from '@/database/videoRepository';

import { addTestMarkers } from './testMarkers';
import type { TestApp } from '../startTestApp';

/** Reads the videos after pending adoptions and thumbnails have settled. */
export async function listStoredVideos({ database }: TestApp) {
  await jest.advanceTimersByTimeAsync(0);
  return database.read(listVideoSummaries);
}

export function listStoredPaths({ services }: TestApp) {
  return [...services.files.filesByPath.keys()];
}

/** Marks a start at 1 s, and finishes after 12.340 s (Maya) and 12.900 s (Jonas). */
export function addRaceMarkers(app: TestApp, videoId: string) {
  return addTestMarkers(app, videoId, [
    ['start', 1000],
    ['finish', 13_900, 'Jonas'],
    ['finish', 13_340, 'Maya'],
  ]);
}
