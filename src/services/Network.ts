/** `cellular` is any connection that is not known to be Wi-Fi or Ethernet. */
export type NetworkStatus = 'offline' | 'cellular' | 'wifi';

export type Network = {
  getStatus(): Promise<NetworkStatus>;
  /** `listener` can receive the same status twice. Returns a function that unsubscribes. */
  subscribe(listener: (status: NetworkStatus) => void): () => void;
};
