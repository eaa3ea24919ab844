import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MarkerEditor } from '@/components/markerEditor/MarkerEditor';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { useGoBack } from '@/hooks/useGoBack';
import { useListMarkersQuery } from '@/store/markers/markersApi';
import { useGetFrameTableQuery, useGetVideoQuery } from '@/store/videos/videosApi';

type RouteParams = { videoId: string; markerId?: string; intent?: string };

export function MarkerEditorScreen(): ReactNode {
  const { videoId, markerId, intent } = useLocalSearchParams<RouteParams>();
  const goBack = useGoBack();
  const videoQuery = useGetVideoQuery(videoId);
  const frameTableQuery = useGetFrameTableQuery(videoId);
  const markersQuery = useListMarkersQuery(videoId);

  if (videoQuery.currentData && frameTableQuery.currentData && markersQuery.currentData) {
    return (
      <MarkerEditor
        key={`${videoId}/${markerId}`}
        video={videoQuery.currentData}
        frameTable={frameTableQuery.currentData}
        markers={markersQuery.currentData}
        initialMarkerId={markerId}
        isStartRequested={intent === 'set-start'}
      />
    );
  }

  function renderState(): ReactNode {
    if (videoQuery.currentData === null) {
      return (
        <StateMessage
          icon="videocam-off"
          title="Video not found"
          message="It may have been deleted. Any times you saved to a sheet are still there."
        >
          <Button label="Go back" onPress={goBack} />
        </StateMessage>
      );
    }
    const failedQueries = [videoQuery, frameTableQuery, markersQuery].filter(
      (query) => query.isError,
    );
    if (failedQueries.length === 0) return <LoadingState />;
    return (
      <ErrorState
        title="Could not open this video"
        error={failedQueries[0].error}
        onRetry={() => failedQueries.forEach((query) => query.refetch())}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={videoQuery.currentData?.title ?? 'Video'} />
      {renderState()}
    </Screen>
  );
}
