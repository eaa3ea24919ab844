import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function RecorderScreen(): ReactNode {
  return <TabScreen title="Recorder" />;
}
