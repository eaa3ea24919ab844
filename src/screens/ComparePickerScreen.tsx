import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function ComparePickerScreen(): ReactNode {
  return <TabScreen title="ComparePicker" />;
}
