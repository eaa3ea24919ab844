import type { components } from './schema.generated';

/** `no_response` covers a timeout, an abort and a failed connection. */
export type ApiErrorCode = components['schemas']['ErrorCode'] | 'no_response' | 'invalid_response';

/** Holds no reference to its request, whose body and headers contain credentials. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The delay that the server asks for before another request, or 0. */
  readonly retryAfterMs: number;

  constructor(code: ApiErrorCode, message: string, retryAfterMs = 0) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** A rejection handler that returns null if the account does not exist, and otherwise rethrows. */
export function ignoreUnknownAccount(error: unknown): null {
  if (hasErrorCode(error, 'invalid_credentials')) return null;
  throw error;
}
