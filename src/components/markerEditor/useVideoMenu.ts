import { router } from 'expo-router';

import { useVideoActions } from '@/components/videos/useVideoActions';
import { calculateSlowMotionFactor, getFilmedFps, getNominalFps } from '@/domain/video/frameRate';
import type { Video } from '@/domain/video/types';
import { useDialogs } from '@/hooks/useDialogs';
import { useGoBack } from '@/hooks/useGoBack';
import { useUpdateVideoMutation } from '@/store/videos/videosApi';

import { describeSlowMotion } from './describeSlowMotion';
import { useEditorContext } from './EditorContext';

const SLOW_MOTION_CAPTURE_RATES = [50, 60, 100, 120, 200, 240, 480, 960];

/** Returns the file's own rate, then each capture rate that would make it slow motion. */
function listCaptureRates(video: Video): number[] {
  const slowMotionRates = SLOW_MOTION_CAPTURE_RATES.filter(
    (rate) => calculateSlowMotionFactor(rate, video.fps) > 1,
  );
  const rates = new Set([getNominalFps(video.fps), getFilmedFps(video), ...slowMotionRates]);
  return [...rates].sort((first, second) => first - second);
}

/** Returns a function that shows the editor's menu for its video. */
export function useVideoMenu(): () => void {
  const { video, markers, player } = useEditorContext();
  const { showMenu } = useDialogs();
  const { renameVideo, deleteVideo } = useVideoActions();
  const [updateVideo] = useUpdateVideoMutation();
  const goBack = useGoBack();

  function showCaptureRateMenu(): void {
    showMenu({
      title: 'Filmed at',
      message:
        'If this clip plays in slow motion, choose the rate it was filmed at to get real times.',
      items: listCaptureRates(video).map((rate) => {
        const slowMotionFactor = calculateSlowMotionFactor(rate, video.fps);
        return {
          label: `${rate} fps`,
          description: describeSlowMotion(slowMotionFactor),
          isSelected: rate === getFilmedFps(video),
          onPress: () => updateVideo({ videoId: video.id, changes: { slowMotionFactor } }),
        };
      }),
    });
  }

  async function deleteVideoAndLeave(): Promise<void> {
    if (await deleteVideo({ ...video, markerCount: markers.length })) goBack();
  }

  return () => {
    player.pause();
    showMenu({
      title: video.title,
      items: [
        { label: 'Rename video', icon: 'create-outline', onPress: () => renameVideo(video) },
        {
          label: 'Filmed at',
          description: `${getFilmedFps(video)} fps · ${describeSlowMotion(video.slowMotionFactor)}`,
          icon: 'speedometer-outline',
          onPress: showCaptureRateMenu,
        },
        {
          label: 'Compare with another video',
          icon: 'git-compare-outline',
          onPress: () => router.navigate(`/compare?firstVideoId=${video.id}`),
        },
        {
          label: 'Delete video',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteVideoAndLeave,
        },
      ],
    });
  };
}
