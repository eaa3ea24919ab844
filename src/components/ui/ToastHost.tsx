import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { hideToast } from '@/store/toastSlice';
import { durationsMs } from '@/theme';

import { Notice } from './Notice';
import { useToastPosition } from './useToastPosition';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 6000;

export function ToastHost(): ReactNode {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);
  const position = useToastPosition();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs = toast.action || toast.kind === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => dispatch(hideToast()), timeoutMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;

  const action = toast.action && {
    label: toast.action.label,
    onPress: (): void => {
      dispatch(hideToast());
      toast.action?.onPress();
    },
  };
  return (
    <View testID="toast-host" style={[styles.host, position]}>
      <Animated.View
        key={toast.id}
        entering={FadeInUp.duration(durationsMs.fast)}
        style={styles.frame}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={() => dispatch(hideToast())}>
          <Notice
            testID="toast"
            message={toast.message}
            kind={toast.kind}
            action={action}
            style={styles.toast}
          />
        </Pressable>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', pointerEvents: 'box-none' },
  frame: { width: '100%', maxWidth: 376 },
  toast: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)' },
});
