import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function SoloResultScreen(): ReactNode {
  return <TabScreen title="SoloResult" />;
}
