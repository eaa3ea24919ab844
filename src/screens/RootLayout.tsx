import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/dialogs/DialogProvider';
import { OverlayHost } from '@/components/ui/Overlay';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/theme';

import { CrashScreen } from './CrashScreen';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.surface },
};

// From iOS 26 a swipe anywhere goes back by default, which would take over horizontal drags.
const ROTATING_OPTIONS = { orientation: 'default', fullScreenGestureEnabled: false } as const;

export function RootLayout(): ReactNode {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <SafeAreaProvider>
        <DialogProvider>
          <OverlayHost>
            <Stack
              unstable_screenErrorBoundary={CrashScreen}
              screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
            >
              <Stack.Screen name="(tabs)" />
              <Stack.Screen
                name="record"
                options={{ ...ROTATING_OPTIONS, animation: 'slide_from_bottom' }}
              />
              <Stack.Screen name="video/[videoId]" options={ROTATING_OPTIONS} />
              <Stack.Screen name="sheet/[sheetId]/index" options={ROTATING_OPTIONS} />
              <Stack.Screen name="solo/index" options={ROTATING_OPTIONS} />
              <Stack.Screen name="solo/[sessionId]" options={ROTATING_OPTIONS} />
              <Stack.Screen name="compare/index" options={ROTATING_OPTIONS} />
              <Stack.Screen name="compare/play" options={ROTATING_OPTIONS} />
              <Stack.Screen name="premium" options={{ animation: 'slide_from_bottom' }} />
            </Stack>
          </OverlayHost>
        </DialogProvider>
        <ToastHost />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
