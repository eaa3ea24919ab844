import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function CompareScreen(): ReactNode {
  return <TabScreen title="Compare" />;
}
