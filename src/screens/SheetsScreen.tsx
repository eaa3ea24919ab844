import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function SheetsScreen(): ReactNode {
  return <TabScreen title="Sheets" />;
}
