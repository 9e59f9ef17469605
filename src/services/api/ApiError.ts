import type { ErrorCode } from '@contracts/errors';

export type ApiErrorCode = ErrorCode | 'unreachable' | 'invalid_response' | 'session_changed';

const EXPECTED_ERROR_CODES: ApiErrorCode[] = ['unreachable', 'unauthorized', 'session_changed'];

export class ApiError extends Error {
  /** An `ApiErrorCode`, or a code of a newer server. */
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns false for a lost connection or an ended session, which are not worth a log entry. */
export function isUnexpectedError(error: unknown): boolean {
  return !EXPECTED_ERROR_CODES.some((code) => hasErrorCode(error, code));
}
