import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function SettingsScreen(): ReactNode {
  return <TabScreen title="Settings" />;
}
