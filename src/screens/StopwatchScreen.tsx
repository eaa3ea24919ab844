import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function StopwatchScreen(): ReactNode {
  return <TabScreen title="Stopwatch" />;
}
