import { useMemo } from 'react';

import { type CompareClip, createCompareClip } from '@/domain/compare/compareClip';
import type { Video } from '@/domain/video/types';
import { useListMarkersQuery } from '@/store/markers/markersApi';
import { useGetFrameTableQuery, useGetVideoQuery } from '@/store/videos/videosApi';

export type UnavailableClip =
  | { status: 'loading' | 'notFound' }
  | { status: 'noStart'; video: Video }
  | { status: 'failed'; error: unknown; refetchClip(): void };

export function useCompareClip(
  videoId: string,
): UnavailableClip | { status: 'ready'; clip: CompareClip } {
  const queries = [
    useGetVideoQuery(videoId),
    useGetFrameTableQuery(videoId),
    useListMarkersQuery(videoId),
  ] as const;
  const [{ currentData: video }, { currentData: frameTable }, { currentData: markers }] = queries;
  const clip = useMemo(
    () => video && frameTable && markers && createCompareClip({ video, frameTable, markers }),
    [frameTable, markers, video],
  );

  if (clip) return { status: 'ready', clip };
  if (video === null) return { status: 'notFound' };
  if (video && frameTable && markers) return { status: 'noStart', video };
  const failedQuery = queries.find((query) => query.isError);
  if (!failedQuery) return { status: 'loading' };
  return {
    status: 'failed',
    error: failedQuery.error,
    refetchClip: () => queries.forEach((query) => query.refetch()),
  };
}
