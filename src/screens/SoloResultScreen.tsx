import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SoloResult } from '@/components/solo/SoloResult';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { useVideoList } from '@/components/videos/useVideoList';
import { formatShortDate, formatTimeOfDay } from '@/domain/format/formatDate';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { useGetSoloSessionQuery } from '@/store/solo/soloApi';

export function SoloResultScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const todayStartMs = useTodayStartMs();
  const sessionQuery = useGetSoloSessionQuery(sessionId);
  const videosQuery = useVideoList();
  const soloSession = sessionQuery.data;

  function renderContent(): ReactNode {
    const failedQuery = [sessionQuery, videosQuery].find((query) => query.error);
    if (failedQuery) {
      return (
        <ErrorState
          title="Could not open this session"
          error={failedQuery.error}
          onRetry={failedQuery.refetch}
        />
      );
    }
    if (soloSession === undefined || !videosQuery.data) return <LoadingState />;
    if (soloSession === null) {
      return (
        <StateMessage
          icon="person"
          title="Session not found"
          message="This session is not on this phone."
        >
          <Button label="New session" onPress={() => router.replace('/solo')} />
        </StateMessage>
      );
    }
    const clips = videosQuery.data.filter((video) => video.soloSessionId === sessionId).reverse();
    return <SoloResult soloSession={soloSession} clips={clips} />;
  }

  const subtitle = soloSession
    ? `${formatShortDate(soloSession.createdAt, todayStartMs)}, ${formatTimeOfDay(soloSession.createdAt)}`
    : undefined;
  return (
    <Screen hasGlow>
      <ScreenHeader title="Solo session" subtitle={subtitle} />
      {renderContent()}
    </Screen>
  );
}
