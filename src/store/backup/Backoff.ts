import { ApiError } from '@/api/ApiError';
import { getRetryDelayMs } from '@/domain/backup/transfer';

/** Schedules the attempts of one job, with a delay that grows with each consecutive failure. */
export class Backoff {
  failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onDelayEnd: () => void) {}

  /** Runs `job` unless a delay is pending, and starts a delay if it fails. Never rejects. */
  async attemptJob(job: () => Promise<void>): Promise<void> {
    if (this.timer !== undefined) return;
    try {
      await job();
      this.failureCount = 0;
    } catch (error) {
      this.startDelay(error instanceof ApiError ? error.retryAfterMs : 0);
    }
  }

  startDelay(minDelayMs = 0): void {
    this.failureCount += 1;
    this.timer = setTimeout(
      () => {
        this.timer = undefined;
        this.onDelayEnd();
      },
      Math.max(minDelayMs, getRetryDelayMs(this.failureCount)),
    );
  }

  /** Allows the next attempt at once, as a first attempt. */
  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.failureCount = 0;
  }
}
