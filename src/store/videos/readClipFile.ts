import { readVideoMetadata, type VideoMetadata } from '@/domain/video/readVideoMetadata';
import type { Services } from '@/services/Services';

export type ClipFile = { sizeBytes: number; metadata: VideoMetadata };

/** Parses the stored file at `path`. A missing file is rejected as an empty one. */
export async function readClipFile(
  { files, appLifecycle }: Services,
  path: string,
  onProgress?: (progress: number) => void,
): Promise<ClipFile> {
  const sizeBytes = (await files.getSizeBytes(path)) ?? 0;
  const metadata = await readVideoMetadata(
    { sizeBytes, readRange: (start, end) => files.readRange(path, start, end) },
    // Android suspends timers in the background, where an interrupted recording is saved.
    { onProgress, canYield: () => appLifecycle.isInForeground() },
  );
  return { sizeBytes, metadata };
}
