export type Clock = {
  /** Epoch milliseconds. The user or the network can move this clock in either direction. */
  getWallTimeMs(): number;
  /** Never decreases, but stops while the phone sleeps. Touch timestamps have the same base. */
  getMonotonicTimeMs(): number;
};
