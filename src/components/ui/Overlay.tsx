import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayCountContext = createContext<(delta: number) => void>(() => undefined);

/** Draws each Overlay above `children`, and hides `children` from TalkBack while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, addToCount] = useReducer((count: number, delta: number) => count + delta, 0);
  return (
    <OverlayCountContext value={addToCount}>
      <PortalProvider>
        <View
          // A panel's aria-modal has no effect on Android.
          importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

/**
 * Draws `children` above every screen and the tab bar, and below menus, dialogs and toasts, while
 * the calling screen is focused. New props arrive one render late, so keep the state of a text
 * field in a component inside the Overlay. The children have no route context.
 */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const addToCount = use(OverlayCountContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    addToCount(1);
    return () => addToCount(-1);
  }, [addToCount, isFocused]);

  return isFocused ? <Portal>{children}</Portal> : null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
