import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function TrendsScreen(): ReactNode {
  return <TabScreen title="Trends" />;
}
