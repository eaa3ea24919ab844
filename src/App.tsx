import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/AppProviders';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useAppStartup } from '@/hooks/useAppStartup';
import type { Services } from '@/services/Services';

const routeContext = require.context('../app', true, /\.tsx$/);

SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const areFontsReady = useAppFonts();
  const startup = useAppStartup(services);
  const isLoading = !areFontsReady || startup.status === 'pending';

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;

  return (
    <>
      <StatusBar style="light" />
      {startup.status === 'ready' ? (
        <AppProviders services={services} store={startup.store}>
          <ExpoRoot context={routeContext} />
        </AppProviders>
      ) : (
        <SafeAreaProvider>
          <Screen hasGlow>
            <ErrorState
              title="Splitframe could not open your data"
              error={startup.error}
              onRetry={startup.retryStartup}
            />
          </Screen>
        </SafeAreaProvider>
      )}
    </>
  );
}
