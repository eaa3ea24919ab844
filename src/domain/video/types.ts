export const BACKUP_STATES = ['none', 'pending', 'uploading', 'done', 'failed'] as const;
export type BackupState = (typeof BACKUP_STATES)[number];

/** A position in the displayed frame. Both coordinates are in [0, 1], from the top left. */
export type NormalizedPoint = { x: number; y: number };
export type GuideLine = { start: NormalizedPoint; end: NormalizedPoint };

/** The presentation timestamp of every frame in milliseconds, ascending, to the microsecond. */
export type FrameTable = readonly number[];

export type Video = {
  id: string;
  title: string;
  /** A FileStorage path, not an absolute URI, because iOS moves the app's container on update. */
  localUri: string;
  /** A FileStorage path, or null if no thumbnail exists yet. */
  thumbnailPath: string | null;
  sizeBytes: number;
  /** When the clip was filmed, in epoch milliseconds. */
  createdAt: number;
  durationMs: number;
  fps: number;
  /** Display size, after rotation. */
  width: number;
  height: number;
  /** File time divided by real time: 8 for 240 fps footage stored at 30 fps. */
  slowMotionFactor: number;
  guideLine: GuideLine | null;
  soloSessionId: string | null;
  /** Incremented by each change to the title, markers, slowMotionFactor or guideLine. */
  metadataRevision: number;
  backupState: BackupState;
  remoteKey: string | null;
};

export type VideoSummary = Video & {
  markerCount: number;
  /** The distinct marker labels, separated by commas. */
  markerLabels: string;
  hasStart: boolean;
  /** Real time from the start to the first finish, or null if either is not marked. */
  winningTimeMs: number | null;
};

/** The fields that the user edits. */
export type VideoChanges = Partial<Pick<Video, 'title' | 'slowMotionFactor' | 'guideLine'>>;
