import type { ReactNode } from 'react';

import { useTabBarLayout } from '@/hooks/useTabBarLayout';

import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';

export function NoSheetsState({ onCreate }: { onCreate(): void }): ReactNode {
  const { stateStyle } = useTabBarLayout();
  return (
    <StateMessage
      icon="grid"
      title="Create your first sheet"
      message="Keep a season of video and stopwatch times together, and see who is improving."
      style={stateStyle}
    >
      <Button label="New sheet" icon="add" testID="new-sheet" onPress={() => onCreate()} />
    </StateMessage>
  );
}
