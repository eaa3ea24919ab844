import type { ReactNode } from 'react';

import type { GuideLine } from '@/domain/video/types';
import { useAppDispatch } from '@/hooks/useAppStore';
import { showToast } from '@/store/toastSlice';
import { useUpdateVideoMutation } from '@/store/videos/videosApi';

import { useEditorContext } from './EditorContext';
import type { VideoZoom } from '../player/useVideoZoom';
import { VideoToolButton } from '../player/VideoToolButton';
import { translateFramePoint } from '../player/zoomGeometry';

const INITIAL_LENGTH_RATIO = 0.6;

/** Returns a vertical line through the center of the visible part of the frame. */
function createGuideLine({ zoom, layout }: VideoZoom): GuideLine {
  const { scale, center } = zoom.get();
  const visibleHeight = Math.min(layout.view.height, layout.frame.height * scale);
  const halfLength = (visibleHeight * INITIAL_LENGTH_RATIO) / 2;
  return {
    start: translateFramePoint(center, { x: 0, y: -halfLength }, scale, layout),
    end: translateFramePoint(center, { x: 0, y: halfLength }, scale, layout),
  };
}

export function GuideLineButton({ videoZoom }: { videoZoom: VideoZoom }): ReactNode {
  const dispatch = useAppDispatch();
  const { video } = useEditorContext();
  const [updateVideo] = useUpdateVideoMutation();

  async function saveGuideLine(guideLine: GuideLine | null): Promise<boolean> {
    const { error } = await updateVideo({ videoId: video.id, changes: { guideLine } });
    return error === undefined;
  }

  async function removeGuideLine(): Promise<void> {
    if (!(await saveGuideLine(null))) return;
    const action = { label: 'Undo', onPress: () => saveGuideLine(video.guideLine) };
    dispatch(showToast({ message: 'Guide line removed', action }));
  }

  return (
    <VideoToolButton
      icon="git-commit-outline"
      iconColor={video.guideLine ? 'warning' : 'onSurface'}
      label={video.guideLine ? 'Remove guide line' : 'Add guide line'}
      testID="guide-line"
      onPress={() =>
        video.guideLine ? removeGuideLine() : saveGuideLine(createGuideLine(videoZoom))
      }
    />
  );
}
