import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Server, SocketOptions } from '@/services/Server';

import {
  createErrorResponse,
  FakeBackend,
  type FakeRequest,
  type FakeResponse,
} from './FakeBackend';
import type { Faults } from '../Faults';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * With `timeout` the request never arrives. With `lostResponse` it takes effect and the connection
 * then drops. A FakeResponse is returned instead of handling the request.
 */
export type InjectedFailure = 'timeout' | 'lostResponse' | FakeResponse;

function createFakeRequest({
  method = '',
  url = '',
  params,
  headers,
  data,
}: InternalAxiosRequestConfig): FakeRequest {
  return {
    route: `${method.toUpperCase()} ${url.replace(UUID_PATTERN, ':id')}`,
    ids: url.match(UUID_PATTERN) ?? [],
    params: params ?? {},
    headers: Object.fromEntries(
      [...headers].map(([name, value]) => [name.toLowerCase(), String(value)]),
    ),
    body: Buffer.from(data ?? ''),
  };
}

function createAxiosResponse(
  config: InternalAxiosRequestConfig,
  { status, body }: FakeResponse,
): AxiosResponse {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? '');
  const data =
    config.responseType === 'arraybuffer' ? new Uint8Array(bytes).buffer : bytes.toString();
  return { status, statusText: '', headers: {}, data, config };
}

/** Resolves after `delayMs`, unless the request times out or is aborted first. */
function waitForDelay(
  { signal, timeout = Infinity }: InternalAxiosRequestConfig,
  delayMs: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    if (delayMs < timeout) setTimeout(resolve, delayMs);
    else setTimeout(() => reject(new AxiosError('timeout', AxiosError.ECONNABORTED)), timeout);
    signal?.addEventListener?.('abort', () =>
      reject(new AxiosError('canceled', AxiosError.ERR_CANCELED)),
    );
  });
}

/** The transport to a FakeBackend. It can delay, time out, lose a response or return an error. */
export class FakeServer implements Server {
  baseUrl: string | null = 'https://backup.example.com';
  /** Two phones share a server by sharing this. */
  backend = new FakeBackend();
  delayMs = 0;
  /** Every request that the app attempted, in order. */
  readonly requests: FakeRequest[] = [];
  readonly openSockets = new Set<SocketOptions>();
  /** Called before each request. Return a failure to inject it. */
  onRequest?: (request: FakeRequest) => InjectedFailure | void;

  constructor(private readonly faults: Faults) {}

  async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = createFakeRequest(config);
    this.requests.push(request);
    const failure = this.onRequest?.(request);
    const delayMs = failure === 'timeout' ? Infinity : this.delayMs;
    if (delayMs > 0) await waitForDelay(config, delayMs);

    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (this.faults.isActive('offline')) throw networkError;
    if (this.faults.isActive('serverFailure')) {
      return createAxiosResponse(config, createErrorResponse(500, 'internal_error'));
    }
    if (typeof failure === 'object') return createAxiosResponse(config, failure);

    const response = this.backend.handleRequest(request);
    this.openSockets.forEach((socket) => this.sendUsage(socket));
    if (failure === 'lostResponse') throw networkError;
    return createAxiosResponse(config, response);
  }

  openSocket(socket: SocketOptions): () => void {
    this.openSockets.add(socket);
    this.sendUsage(socket);
    return () => this.closeSocket(socket);
  }

  closeSocket(socket: SocketOptions): void {
    if (this.openSockets.delete(socket)) socket.onClose();
  }

  private sendUsage(socket: SocketOptions): void {
    const installId = socket.url.split('/events/')[1];
    const { accessToken } = JSON.parse(socket.firstMessage);
    if (this.backend.accounts.get(installId)?.accessTokens.has(accessToken)) {
      socket.onMessage(JSON.stringify({ type: 'usage', ...this.backend.getUsage(installId) }));
    } else {
      this.closeSocket(socket);
    }
  }
}
