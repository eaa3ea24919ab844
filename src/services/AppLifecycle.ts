export type AppLifecycle = {
  /** iOS's transient "inactive" state, as under Control Center, counts as foreground. */
  isInForeground(): boolean;
  /** Calls `listener` on each change. Returns a function that unsubscribes. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
};
