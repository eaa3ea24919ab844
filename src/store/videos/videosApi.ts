import {
  findVideo,
  getFrameTable,
  listVideoSummaries,
  updateVideo,
} from '@/database/videoRepository';
import { DAMAGED_CLIP_DIRECTORY } from '@/domain/video/clipPaths';
import { parseVideoChanges } from '@/domain/video/parseVideoChanges';
import type { VideoChanges } from '@/domain/video/types';

import { deleteVideo } from './deleteVideo';
import { emptyDirectory } from './emptyDirectory';
import { createQueryFn, databaseApi } from '../databaseApi';

type VideoUpdate = { videoId: string; changes: VideoChanges };

/** The tags to invalidate after a write to the video's row. */
export function getVideoTags(videoId: string): ['VideoList', { type: 'Video'; id: string }] {
  return ['VideoList', { type: 'Video', id: videoId }];
}

export const videosApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listVideos: build.query({
      queryFn: createQueryFn((_arg: void, { database }) => database.read(listVideoSummaries)),
      providesTags: ['VideoList'],
    }),
    getVideo: build.query({
      queryFn: createQueryFn((videoId: string, { database }) =>
        database.read((session) => findVideo(session, videoId)),
      ),
      providesTags: (_video, _error, videoId) => [{ type: 'Video', id: videoId }],
    }),
    // A frame table never changes, so it has no tag.
    getFrameTable: build.query({
      queryFn: createQueryFn((videoId: string, { database }) =>
        database.read((session) => getFrameTable(session, videoId)),
      ),
    }),
    updateVideo: build.mutation({
      queryFn: createQueryFn(({ videoId, changes }: VideoUpdate, { database }) =>
        database.write((session) => updateVideo(session, videoId, parseVideoChanges(changes))),
      ),
      invalidatesTags: (_result, _error, { videoId }) => getVideoTags(videoId),
    }),
    deleteVideo: build.mutation({
      queryFn: createQueryFn(deleteVideo),
      invalidatesTags: (_result, _error, videoId) => [
        ...getVideoTags(videoId),
        { type: 'Markers', id: videoId },
      ],
    }),
    listDamagedClips: build.query({
      queryFn: createQueryFn((_arg: void, { services }) =>
        services.files.listFiles(DAMAGED_CLIP_DIRECTORY),
      ),
      providesTags: ['VideoList'],
    }),
    deleteDamagedClips: build.mutation({
      queryFn: createQueryFn((_arg: void, { services }) =>
        emptyDirectory(services.files, DAMAGED_CLIP_DIRECTORY),
      ),
      invalidatesTags: ['VideoList'],
    }),
  }),
});

export const {
  useListVideosQuery,
  useGetVideoQuery,
  useGetFrameTableQuery,
  useUpdateVideoMutation,
  useListDamagedClipsQuery,
  useDeleteDamagedClipsMutation,
} = videosApi;
