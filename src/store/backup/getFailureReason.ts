import { ApiError, type ApiErrorCode } from '@/api/ApiError';
import { type FailureReason, TransferError } from '@/domain/backup/transfer';
import { InvalidClipError } from '@/domain/video/InvalidClipError';

const REASONS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, FailureReason>> = {
  no_response: 'unreachable',
  quota_exceeded: 'quotaExceeded',
  clip_too_large: 'clipTooLarge',
  body_too_large: 'clipTooLarge',
  insufficient_storage: 'serverFull',
};

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof TransferError) return error.reason;
  if (error instanceof ApiError) return REASONS_BY_ERROR_CODE[error.code] ?? 'serverError';
  return error instanceof InvalidClipError ? 'invalidClip' : 'localError';
}
