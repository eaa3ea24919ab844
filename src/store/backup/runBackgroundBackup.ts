import type { Services } from '@/services/Services';

import { startApp } from '../startApp';
import { getBackupQueue } from './BackupQueue';

/** The body of the background task. If the system ends it early, the next run resumes. */
export async function runBackgroundBackup(services: Services): Promise<void> {
  const store = await startApp(services);
  const queue = store.dispatch(getBackupQueue());
  queue.requestImmediateRun();
  await queue.waitUntilIdle();
}
