import type { Database } from '@/database/Database';
import { applyMarkerChange, listMarkers, listRecentLabels } from '@/database/markerRepository';
import { incrementMetadataRevision } from '@/database/videoRepository';
import { UserFacingError } from '@/domain/errors';
import { parseOptionalName } from '@/domain/names';
import { assertValidChange, createMarkerAddition } from '@/domain/timing/markers';
import type { Marker, MarkerChange } from '@/domain/timing/types';

import { createQueryFn, databaseApi } from '../databaseApi';

const RECENT_LABEL_COUNT = 200;

type MarkerKey = { videoId: string; markerId: string };
export type MarkerUpdate = { timeMs?: number; label?: string; kind?: 'lap' | 'finish' };

function getMarker(markers: readonly Marker[], markerId: string): Marker {
  const marker = markers.find(({ id }) => id === markerId);
  if (!marker) {
    throw new UserFacingError(`marker ${markerId} does not exist`, 'That mark has been deleted.');
  }
  return marker;
}

/** Creates a change from the stored markers, then validates and applies it, in one transaction. */
function commitChange(
  database: Database,
  videoId: string,
  createChange: (markers: readonly Marker[]) => MarkerChange,
): Promise<MarkerChange> {
  return database.write(async (session) => {
    const markers = await listMarkers(session, videoId);
    const change = createChange(markers);
    assertValidChange(markers, change);
    await applyMarkerChange(session, change);
    await incrementMetadataRevision(session, videoId);
    return change;
  });
}

/** Omits the Video tag: only metadataRevision changes there, which no screen reads. */
function getInvalidatedTags(
  _result: unknown,
  error: unknown,
  { videoId }: { videoId: string },
): ('VideoList' | { type: 'Markers'; id: string })[] {
  return error ? [] : [{ type: 'Markers', id: videoId }, 'VideoList'];
}

/** Each mutation resolves to its MarkerChange, which `revertMarkerChange` undoes. */
export const markersApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listMarkers: build.query<Marker[], string>({
      queryFn: createQueryFn((videoId, { database }) =>
        database.read((session) => listMarkers(session, videoId)),
      ),
      providesTags: (_result, _error, videoId) => [{ type: 'Markers', id: videoId }],
      // Structural sharing compares by index, so an insertion would copy every later marker.
      structuralSharing: false,
    }),

    listRecentLabels: build.query<string[], void>({
      queryFn: createQueryFn((_arg, { database }) =>
        database.read((session) => listRecentLabels(session, RECENT_LABEL_COUNT)),
      ),
      providesTags: ['VideoList'],
    }),

    addMarker: build.mutation<MarkerChange, Pick<Marker, 'videoId' | 'kind' | 'timeMs'>>({
      queryFn: createQueryFn((fields, { database, services }) =>
        commitChange(database, fields.videoId, (markers) =>
          createMarkerAddition(markers, { ...fields, id: services.crypto.createUuid() }),
        ),
      ),
      invalidatesTags: getInvalidatedTags,
    }),

    /** A blank `label` removes the label. */
    updateMarker: build.mutation<MarkerChange, MarkerKey & { changes: MarkerUpdate }>({
      queryFn: createQueryFn(({ videoId, markerId, changes }, { database }) =>
        commitChange(database, videoId, (markers) => {
          const before = getMarker(markers, markerId);
          const label = parseOptionalName(changes.label ?? before.label ?? '');
          return { before, after: { ...before, ...changes, label } };
        }),
      ),
      invalidatesTags: getInvalidatedTags,
    }),

    deleteMarker: build.mutation<MarkerChange, MarkerKey>({
      queryFn: createQueryFn(({ videoId, markerId }, { database }) =>
        commitChange(database, videoId, (markers) => ({
          before: getMarker(markers, markerId),
          after: null,
        })),
      ),
      invalidatesTags: getInvalidatedTags,
    }),

    revertMarkerChange: build.mutation<MarkerChange, { videoId: string; change: MarkerChange }>({
      queryFn: createQueryFn(({ videoId, change }, { database }) =>
        commitChange(database, videoId, (markers) => ({
          before: change.after && getMarker(markers, change.after.id),
          after: change.before,
        })),
      ),
      invalidatesTags: getInvalidatedTags,
    }),
  }),
});

export const { useListMarkersQuery, useListRecentLabelsQuery, useUpdateMarkerMutation } =
  markersApi;
