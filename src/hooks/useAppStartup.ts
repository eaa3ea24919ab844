import { useEffect, useState } from 'react';

import type { Services } from '@/services/Services';
import { type AppStore, startApp } from '@/store/startApp';

type Startup =
  | { status: 'pending' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; error: unknown; retryStartup(): void };

export function useAppStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'pending' });

  useEffect(() => {
    function runStartup(): void {
      startApp(services).then(
        (store) => setStartup({ status: 'ready', store }),
        (error: unknown) => {
          console.error(error);
          setStartup({ status: 'failed', error, retryStartup: runStartup });
        },
      );
    }
    runStartup();
  }, [services]);

  return startup;
}
