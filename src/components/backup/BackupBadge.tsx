import type { Video } from '@/domain/video/types';

export function BackupBadge(_props: { video: Pick<Video, 'id' | 'backupState'> }): null {
  return null;
}
