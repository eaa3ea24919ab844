import type { ReactNode } from 'react';

import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { spacing } from '@/theme';

import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';

export function NoSheetsState({ onCreate }: { onCreate(): void }): ReactNode {
  const { contentInset } = useTabBarLayout();
  return (
    <StateMessage
      icon="grid"
      title="Create your first sheet"
      message="Keep a season of video and stopwatch times together, and see who is improving."
      style={{ paddingBottom: contentInset + spacing.lg }}
    >
      <Button label="New sheet" icon="add" testID="new-sheet" onPress={() => onCreate()} />
    </StateMessage>
  );
}
