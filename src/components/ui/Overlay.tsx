import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/**
 * Draws `children` above every screen and the tab bar, and below menus, dialogs and toasts, while
 * the calling screen is focused. New props arrive one render late, so keep the state of a text
 * field in a component inside the Overlay. The children have no route context.
 */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? <Portal>{children}</Portal> : null;
}
