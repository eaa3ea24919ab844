import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function SheetEditorScreen(): ReactNode {
  return <TabScreen title="SheetEditor" />;
}
