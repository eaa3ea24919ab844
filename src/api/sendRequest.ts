import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { serializeError } from '@/domain/errors';
import type { Server } from '@/services/Server';

import { ApiError } from './ApiError';
import type { components, paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 30_000;

export type ApiRequest = Pick<
  AxiosRequestConfig,
  'data' | 'params' | 'responseType' | 'signal' | 'timeout'
> & {
  method: 'get' | 'post' | 'put' | 'delete';
  path: keyof paths;
  /** The values of the placeholders in `path`. */
  pathParams?: Record<string, string>;
  headers?: Record<string, string>;
  expectedStatus: 200 | 204 | 206;
};

/** Returns no fields for a body that is not the server's, such as a proxy's error page. */
function readErrorBody({
  config,
  data,
}: AxiosResponse): Partial<components['schemas']['ErrorResponse']> {
  if (config.responseType !== 'arraybuffer') return data ?? {};
  try {
    return JSON.parse(new TextDecoder().decode(data)) ?? {};
  } catch {
    return {};
  }
}

/** Resolves to the response body. Rejects with an ApiError unless it has `expectedStatus`. */
export async function sendRequest(
  server: Server,
  { path, pathParams = {}, expectedStatus, ...config }: ApiRequest,
): Promise<unknown> {
  const requestName = `${config.method.toUpperCase()} ${path}`;
  if (server.baseUrl === null) throw new ApiError('no_response', `${requestName}: baseUrl is null`);

  const response = await axios
    .request({
      adapter: (request) => server.sendRequest(request),
      baseURL: server.baseUrl,
      url: path.replace(/\{(\w+)\}/g, (_placeholder, name: string) => pathParams[name]),
      timeout: DEFAULT_TIMEOUT_MS,
      validateStatus: null,
      ...config,
    })
    .catch((error: unknown) => {
      throw new ApiError('no_response', `${requestName}: ${serializeError(error).message}`);
    });
  if (response.status === expectedStatus) return response.data;

  const { code = 'invalid_response', retryAfterSeconds = 0 } = readErrorBody(response);
  throw new ApiError(
    code,
    `${requestName}: status ${response.status} (${code}), expected ${expectedStatus}`,
    retryAfterSeconds * 1000,
  );
}
