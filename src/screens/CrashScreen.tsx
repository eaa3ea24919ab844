import { type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen hasGlow>
      <ErrorState title="Something went wrong" error={error} onRetry={retry} />
    </Screen>
  );
}
