import type { ReactNode } from 'react';

import type { Comparison } from './useComparison';
import { Chip } from '../ui/Chip';

export function LockButton({ comparison }: { comparison: Comparison }): ReactNode {
  const isLocked = comparison.lock !== null;
  return (
    <Chip
      role="switch"
      aria-label="Move both videos together"
      aria-checked={isLocked}
      label={isLocked ? 'Locked' : 'Unlocked'}
      icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
      isSelected={isLocked}
      testID="compare-lock"
      onPress={comparison.toggleLock}
    />
  );
}
