import type { AxiosAdapter } from 'axios';

export type SocketOptions = {
  url: string;
  /** Sent as soon as the socket opens. */
  firstMessage: string;
  onMessage(message: string): void;
  /** Also called if the socket fails to open. */
  onClose(): void;
};

/** The transport to the backup server. The protocol is in src/api. */
export type Server = {
  /** Null if the build has no valid address. Nothing is sent then. */
  baseUrl: string | null;
  sendRequest: AxiosAdapter;
  /** Returns a function that closes the socket. */
  openSocket(options: SocketOptions): () => void;
};
