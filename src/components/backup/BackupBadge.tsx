import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Video } from '@/domain/video/types';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/settings/settingsSlice';
import type { ColorToken } from '@/theme';

import { RetryBadge } from './RetryBadge';
import { TransferRing } from './TransferRing';
import { Icon, type IconName } from '../ui/Icon';

type StateIconProps = { label: string; icon: IconName; color: ColorToken };

function StateIcon({ label, icon, color }: StateIconProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.icon}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

export function BackupBadge({
  video,
}: {
  video: Pick<Video, 'id' | 'title' | 'backupState'>;
}): ReactNode {
  const isBackupEnabled = useAppSelector((state) => selectSettings(state).isBackupEnabled);
  // An unfinished upload keeps its state while backup is off, so that deleting the video also
  // deletes its partial copy.
  if (!isBackupEnabled && video.backupState !== 'done') return null;

  switch (video.backupState) {
    case 'none':
      return null;
    case 'pending':
      return (
        <StateIcon label="Backup pending" icon="cloud-upload-outline" color="onSurfaceMuted" />
      );
    case 'uploading':
      return <TransferRing videoId={video.id} label="Backing up" />;
    case 'done':
      return <StateIcon label="Backed up" icon="cloud-done-outline" color="success" />;
    case 'failed':
      return <RetryBadge video={video} />;
  }
}

const styles = StyleSheet.create({ icon: { pointerEvents: 'none' } });
