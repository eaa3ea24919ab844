import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/AppProviders';
import { useAppStartup } from '@/hooks/useAppStartup';
import type { Services } from '@/services/Services';

import { FrameAccuracyCheck } from './FrameAccuracyCheck';

/** Supplies the app's providers, because the dev menu is outside `App`. */
export function FrameAccuracyCheckHost({
  services,
  onClose,
}: {
  services: Services;
  onClose(): void;
}): ReactNode {
  const startup = useAppStartup(services);
  if (startup.status !== 'ready') return null;
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <AppProviders services={services} store={startup.store}>
        <FrameAccuracyCheck onClose={onClose} />
      </AppProviders>
    </SafeAreaProvider>
  );
}
