import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';

export function DeletedSheetState(): ReactNode {
  return (
    <StateMessage
      icon="grid"
      title="This sheet was deleted"
      message="Your other sheets and your videos are not affected."
    >
      <Button label="Go to Sheets" onPress={() => router.dismissTo('/sheets')} />
    </StateMessage>
  );
}
