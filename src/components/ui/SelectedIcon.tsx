import type { ReactNode } from 'react';

import { Icon } from './Icon';

/** Marks the chosen row of a menu or a radio group. */
export function SelectedIcon(): ReactNode {
  return <Icon name="checkmark-circle" size={22} color="accent" />;
}
