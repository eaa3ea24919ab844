import { Mutex } from 'async-mutex';

/** Runs `task` on request, one run at a time. Requests that arrive during a run merge into one. */
export class SerialWorker {
  private readonly mutex = new Mutex();
  private controller = new AbortController();
  private isRunQueued = false;
  private suspensionCount = 0;

  /** `task` must not reject. */
  constructor(private readonly task: (signal: AbortSignal) => Promise<void>) {}

  requestRun(): void {
    if (this.isRunQueued) return;
    this.isRunQueued = true;
    void this.mutex.runExclusive(async () => {
      this.isRunQueued = false;
      if (this.suspensionCount > 0) return;
      this.controller = new AbortController();
      await this.task(this.controller.signal);
    });
  }

  /** Aborts the current run, runs `action` once it has ended, and then requests a new run. */
  async suspendDuring(action: () => Promise<void>): Promise<void> {
    this.suspensionCount += 1;
    this.controller.abort();
    try {
      await this.mutex.runExclusive(action);
    } finally {
      this.suspensionCount -= 1;
      this.requestRun();
    }
  }

  async waitUntilIdle(): Promise<void> {
    while (this.mutex.isLocked()) await this.mutex.waitForUnlock();
  }
}
