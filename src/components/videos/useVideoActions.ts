import { router } from 'expo-router';
import { useMemo } from 'react';

import { formatCount } from '@/domain/format/formatQuantity';
import { validateName } from '@/domain/names';
import type { Video, VideoSummary } from '@/domain/video/types';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type MenuItem, useDialogs } from '@/hooks/useDialogs';
import { videosApi } from '@/store/videos/videosApi';

type ActionTarget = Video & Partial<Pick<VideoSummary, 'markerCount'>>;

type VideoActions = {
  renameVideo(video: ActionTarget): void;
  /** Asks for confirmation. Resolves to true if the video was deleted. */
  deleteVideo(video: ActionTarget): Promise<boolean>;
  showVideoMenu(video: ActionTarget): void;
};

function describeDeletion({ title, markerCount, backupState }: ActionTarget): string {
  const losses: string[] = [];
  if (markerCount === undefined) losses.push('its marks');
  else if (markerCount > 0) losses.push(`its ${formatCount(markerCount, 'mark')}`);
  if (backupState !== 'none') losses.push('its cloud backup');
  const lossText = losses.length > 0 ? `, with ${losses.join(' and ')}` : '';
  return `“${title}” will be deleted for good${lossText}. Times saved to sheets stay.`;
}

/** The returned functions keep their identity between renders. */
export function useVideoActions(): VideoActions {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();

  return useMemo(() => {
    const { endpoints } = videosApi;

    function renameVideo({ id: videoId, title: initialValue }: ActionTarget): void {
      dialogs.showPrompt({
        title: 'Rename video',
        label: 'Name',
        initialValue,
        validateText: validateName,
        onSubmit: (title) =>
          dispatch(endpoints.updateVideo.initiate({ videoId, changes: { title } })).unwrap(),
      });
    }

    async function deleteVideo(video: ActionTarget): Promise<boolean> {
      const isConfirmed = await dialogs.showConfirmation({
        title: 'Delete this video?',
        message: describeDeletion(video),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      const { error } = await dispatch(endpoints.deleteVideo.initiate(video.id));
      return error === undefined;
    }

    function showVideoMenu(video: ActionTarget): void {
      const items: MenuItem[] = [
        { label: 'Rename', icon: 'create-outline', onPress: () => renameVideo(video) },
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => deleteVideo(video),
        },
      ];
      if (video.soloSessionId !== null) {
        items.unshift({
          label: 'Open solo session',
          icon: 'person-outline',
          onPress: () => router.navigate(`/solo/${video.soloSessionId}`),
        });
      }
      dialogs.showMenu({ title: video.title, items });
    }

    return { renameVideo, deleteVideo, showVideoMenu };
  }, [dialogs, dispatch]);
}
