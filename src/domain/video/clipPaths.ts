// The device backup rules in plugins/ and modules/ refer to the media directory by name.

/** Complete clips and recordings in progress. A file here without a row is adopted at launch. */
export const CLIP_DIRECTORY = 'media/clips';
export const THUMBNAIL_DIRECTORY = 'media/thumbnails';
/** Imports that are not yet validated. This directory is emptied at launch. */
export const TEMPORARY_DIRECTORY = 'media/temporary';
/** Partial downloads of a restore. They survive a launch, so that it can resume. */
export const DOWNLOAD_DIRECTORY = 'media/downloads';
/** Interrupted recordings that do not parse. They stay until the user deletes them. */
export const DAMAGED_CLIP_DIRECTORY = 'media/damaged';

export const MEDIA_DIRECTORIES = [
  CLIP_DIRECTORY,
  THUMBNAIL_DIRECTORY,
  TEMPORARY_DIRECTORY,
  DOWNLOAD_DIRECTORY,
  DAMAGED_CLIP_DIRECTORY,
] as const;

/** AVFoundation selects its parser by the file extension. */
export type ClipExtension = 'mp4' | 'mov';

const CLIP_FILE_NAME_PATTERN = /\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(?:mp4|mov)$/i;

export function getClipFilePath(videoId: string, extension: ClipExtension): string {
  return `${CLIP_DIRECTORY}/${videoId}.${extension}`;
}

export function getTemporaryFilePath(videoId: string): string {
  return `${TEMPORARY_DIRECTORY}/${videoId}.tmp`;
}

export function getDownloadFilePath(videoId: string): string {
  return `${DOWNLOAD_DIRECTORY}/${videoId}.part`;
}

export function getThumbnailFilePath(videoId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${videoId}.jpg`;
}

export function getDamagedFilePath(clipPath: string): string {
  return clipPath.replace(CLIP_DIRECTORY, DAMAGED_CLIP_DIRECTORY);
}

/** The inverse of getClipFilePath. Returns null if the file name is not a UUID and an extension. */
export function findVideoIdInPath(clipPath: string): string | null {
  return CLIP_FILE_NAME_PATTERN.exec(clipPath)?.[1] ?? null;
}
