import { insertMarkers } from '@/database/markerRepository';
import { listVideoSummaries } from '@/database/videoRepository';

import type { TestApp } from './startTestApp';

/** Reads the videos after pending adoptions and thumbnails have settled. */
export async function listStoredVideos({ database }: TestApp) {
  await jest.advanceTimersByTimeAsync(0);
  return database.read(listVideoSummaries);
}

export function listStoredPaths({ services }: TestApp) {
  return [...services.files.filesByPath.keys()];
}

/** Marks a start at 1 s, and finishes after 12.340 s (Maya) and 12.900 s (Jonas). */
export function addRaceMarkers({ database }: TestApp, videoId: string) {
  const markers = [
    { kind: 'start', timeMs: 1000, label: null },
    { kind: 'finish', timeMs: 13_900, label: 'Jonas' },
    { kind: 'finish', timeMs: 13_340, label: 'Maya' },
  ] as const;
  return database.write((session) =>
    insertMarkers(
      session,
      markers.map((marker, order) => ({ ...marker, id: `${videoId}-${order}`, videoId, order })),
    ),
  );
}
