import type { BackupMetadata, RemoteBackup } from '@/domain/backup/types';

import type { Schemas } from './responseSchemas';

/** Copies fields by name, so that no other field of a video or a marker leaves the phone. */
export function serializeMetadata(
  { title, createdAt, slowMotionFactor, guideLine, markers }: BackupMetadata,
  nowMs: number,
): Schemas['BackupMetadata'] {
  return {
    schemaVersion: 1,
    title,
    createdAt: new Date(createdAt).toISOString(),
    updatedAt: new Date(nowMs).toISOString(),
    slowMotionFactor,
    guideLine,
    markers: markers.map(({ id, kind, timeMs, label, order }) => ({
      id,
      kind,
      timeMs,
      label,
      order,
    })),
  };
}

function deserializeMetadata(metadata: Schemas['BackupMetadata']): BackupMetadata {
  const { title, createdAt, slowMotionFactor, guideLine, markers } = metadata;
  return { title, createdAt: Date.parse(createdAt), slowMotionFactor, guideLine, markers };
}

export function deserializeBackup(backup: Schemas['StoredBackup']): RemoteBackup {
  const { remoteKey, sizeBytes, metadata } = backup;
  return { videoId: remoteKey, sizeBytes, metadata: metadata && deserializeMetadata(metadata) };
}
