import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatBytes } from '@/domain/format/formatQuantity';
import { getStorageLevel } from '@/domain/recording/storage';
import { sizes } from '@/theme';

import type { CameraControls } from './useCameraControls';
import { Notice, type NoticeProps } from '../ui/Notice';

type CameraNoticeProps = { controls: CameraControls; freeBytes: number | null };

function findNotice({ controls, freeBytes }: CameraNoticeProps): NoticeProps | null {
  if (controls.status === 'failed') {
    const action = { label: 'Try again', onPress: () => controls.setStatus('starting') };
    return { kind: 'error', message: 'The camera stopped working.', action };
  }
  if (controls.status === 'interrupted') {
    return { message: 'The camera is paused. A call or another app may be using it.' };
  }
  if (freeBytes !== null && getStorageLevel(freeBytes) === 'full') {
    return { kind: 'error', message: 'Storage is full. Free up some space to record.' };
  }
  if (freeBytes !== null && getStorageLevel(freeBytes) === 'low') {
    return {
      message: `Only ${formatBytes(freeBytes)} of storage is free. If it runs out, recording stops and your video is saved.`,
    };
  }
  if (controls.selectedFps < controls.frameRate) {
    return { message: `This camera can only record at ${controls.selectedFps} fps.` };
  }
  return null;
}

/** Shows the most serious obstacle to recording, if there is one. */
export function CameraNotice(props: CameraNoticeProps): ReactNode {
  const notice = findNotice(props);
  return (
    notice && <Notice kind="warning" testID="camera-notice" style={styles.notice} {...notice} />
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});
