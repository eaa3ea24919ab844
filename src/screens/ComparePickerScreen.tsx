import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ComparePicker } from '@/components/compare/ComparePicker';
import { PremiumGate } from '@/components/premium/PremiumGate';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { useVideoList } from '@/components/videos/useVideoList';

type RouteParams = { firstVideoId?: string; secondVideoId?: string };

export function ComparePickerScreen(): ReactNode {
  const { firstVideoId, secondVideoId } = useLocalSearchParams<RouteParams>();
  const { data: videos, error, refetch } = useVideoList();

  function renderContent(): ReactNode {
    if (error) return <ErrorState title="Could not load videos" error={error} onRetry={refetch} />;
    if (!videos) return <LoadingState />;
    if (videos.length < 2) {
      return (
        <StateMessage
          icon="git-compare"
          title="It takes two videos"
          message="Record or import two attempts, then play them side by side from their start."
        >
          <Button label="Record" icon="videocam" onPress={() => router.navigate('/record')} />
        </StateMessage>
      );
    }
    const initialVideoIds = [firstVideoId, secondVideoId].filter((id) => id !== undefined);
    return <ComparePicker videos={videos} initialVideoIds={initialVideoIds} />;
  }

  return (
    <PremiumGate feature="compare">
      <Screen hasGlow>
        <ScreenHeader title="Compare" subtitle="Two attempts, side by side" />
        {renderContent()}
      </Screen>
    </PremiumGate>
  );
}
