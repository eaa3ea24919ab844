import { Asset } from 'expo-asset';

import { insertMarkers } from '@/database/markerRepository';
import { updateVideo } from '@/database/videoRepository';
import type { MarkerKind } from '@/domain/timing/types';
import { getClipFilePath } from '@/domain/video/clipPaths';
import type { GuideLine, Video } from '@/domain/video/types';
import type { AppThunk } from '@/store/types';
import { saveClip, type SaveClipOptions } from '@/store/videos/saveClip';

export type SampleVideo = Pick<SaveClipOptions, 'title' | 'createdAt' | 'soloSessionId'> & {
  /** The module ID of a bundled MP4 file. */
  clip: number;
  guideLine?: GuideLine;
  markers: { kind: MarkerKind; timeMs: number; label?: string }[];
};

export function addSampleVideo({
  clip,
  guideLine,
  markers,
  ...options
}: SampleVideo): AppThunk<Promise<Video>> {
  return async (dispatch, _getState, { services: { crypto, files } }) => {
    const videoId = crypto.createUuid();
    const path = getClipFilePath(videoId, 'mp4');
    const asset = await Asset.fromModule(clip).downloadAsync();
    await files.copyFromUri(asset.localUri ?? asset.uri, path);

    const markerRows = markers.map((marker, order) => ({
      id: crypto.createUuid(),
      videoId,
      label: null,
      order,
      ...marker,
    }));
    return dispatch(
      saveClip({
        ...options,
        videoId,
        path,
        async writeRelatedRows(session) {
          await insertMarkers(session, markerRows);
          if (guideLine) await updateVideo(session, videoId, { guideLine });
        },
      }),
    );
  };
}
