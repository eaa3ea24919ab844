import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeMissingStart, openStartEditor } from './startRequest';
import type { UnavailableClip } from './useCompareClip';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StateMessage } from '../ui/StateMessage';

function renderState(clip: UnavailableClip): ReactNode {
  switch (clip.status) {
    case 'loading':
      return <LoadingState />;
    case 'failed':
      return (
        <ErrorState
          title="Could not open these videos"
          error={clip.error}
          onRetry={clip.refetchClip}
        />
      );
    case 'notFound':
      return (
        <StateMessage
          icon="videocam-off"
          title="Video not found"
          message="One of the two videos may have been deleted."
        >
          <Button label="Choose videos" onPress={() => router.dismissTo('/compare')} />
        </StateMessage>
      );
    case 'noStart':
      return (
        <StateMessage icon="flash" {...describeMissingStart(clip.video)}>
          <Button label="Set the start" onPress={() => openStartEditor(clip.video)} />
        </StateMessage>
      );
  }
}

export function UnavailableClipState({ clip }: { clip: UnavailableClip }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Compare" />
      {renderState(clip)}
    </Screen>
  );
}
