import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function VideosScreen(): ReactNode {
  return <TabScreen title="Videos" />;
}
