import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function SoloScreen(): ReactNode {
  return <TabScreen title="Solo" />;
}
