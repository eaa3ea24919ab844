import type { ReactNode } from 'react';

import { formatBytes, formatCount } from '@/domain/format/formatQuantity';
import { sumSizeBytes } from '@/domain/sumSizeBytes';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useDeleteDamagedClipsMutation, useListDamagedClipsQuery } from '@/store/videos/videosApi';

import { Notice } from '../ui/Notice';

/** Reports the recordings that were interrupted before their index was written. */
export function DamagedClipsNotice(): ReactNode {
  const { data: clips = [] } = useListDamagedClipsQuery();
  const [deleteDamagedClips] = useDeleteDamagedClipsMutation();
  const dialogs = useDialogs();
  const countText = formatCount(clips.length, 'interrupted recording');
  const sizeText = formatBytes(sumSizeBytes(clips));

  const [confirmDeletion] = useExclusiveAction(async () => {
    const isConfirmed = await dialogs.showConfirmation({
      title: `Delete ${countText}?`,
      message: `Recording stopped before the video could be saved. Deleting frees ${sizeText}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteDamagedClips();
  });

  if (clips.length === 0) return null;
  return (
    <Notice
      kind="warning"
      message={`${countText} (${sizeText}) cannot be played.`}
      action={{ label: 'Free up', onPress: confirmDeletion }}
    />
  );
}
