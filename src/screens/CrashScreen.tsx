import { type ErrorBoundaryProps, router, useCanGoBack } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';

/** Replaces a screen that throws while rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const canGoBack = useCanGoBack();
  return (
    <Screen hasGlow>
      <ErrorState title="Something went wrong" error={error} onRetry={retry}>
        {canGoBack && <Button label="Go back" variant="secondary" onPress={() => router.back()} />}
      </ErrorState>
    </Screen>
  );
}
