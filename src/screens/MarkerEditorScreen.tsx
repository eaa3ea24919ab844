import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function MarkerEditorScreen(): ReactNode {
  return <TabScreen title="MarkerEditor" />;
}
