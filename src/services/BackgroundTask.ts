/** The periodic task that the entry point defines. */
export type BackgroundTask = {
  /** Idempotent. The system decides when a scheduled task runs. */
  setScheduled(isScheduled: boolean): Promise<void>;
};
