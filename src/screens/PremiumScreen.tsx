import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function PremiumScreen(): ReactNode {
  return <TabScreen title="Premium" />;
}
