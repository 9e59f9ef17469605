import type { ErrorCode } from '@contracts/errors';

export type ApiErrorCode = ErrorCode | 'unreachable' | 'invalid_response';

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
