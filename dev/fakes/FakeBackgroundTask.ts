import type { BackgroundTask } from '@/services/BackgroundTask';

/** Records the schedule and never runs the task. A test calls runBackgroundBackup instead. */
export class FakeBackgroundTask implements BackgroundTask {
  isScheduled = false;

  async setScheduled(isScheduled: boolean): Promise<void> {
    this.isScheduled = isScheduled;
  }
}
