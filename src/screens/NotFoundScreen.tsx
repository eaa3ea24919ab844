import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen hasGlow>
      <StateMessage
        icon="compass"
        title="Nothing at this link"
        message="It doesn’t lead to a screen in Splitframe."
      >
        <Button label="Go to Videos" testID="go-to-videos" onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </Screen>
  );
}
