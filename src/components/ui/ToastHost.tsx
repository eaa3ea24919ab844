import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { hideToast } from '@/store/toastSlice';
import { durationsMs, sizes } from '@/theme';

import { Notice } from './Notice';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 6000;
/** Below the header, so that a toast covers neither Back nor the controls at the bottom. */
const TOP_OFFSET = 62;

export function ToastHost(): ReactNode {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);
  const insets = useSafeAreaInsets();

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
    <View style={[styles.host, { top: insets.top + TOP_OFFSET }]}>
      <Animated.View
        key={toast.id}
        entering={FadeInUp.duration(durationsMs.fast)}
        style={styles.frame}
      >
        <Pressable accessible={false} onPress={() => dispatch(hideToast())}>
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
  host: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', maxWidth: 400 },
  toast: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)' },
});
