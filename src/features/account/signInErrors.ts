import { z } from 'zod';
import { ACCOUNT_TEXT } from '~/locale/account';
import { ERROR_TEXT } from '~/locale/errors';
import { ApiError, type ApiErrorCode, hasErrorCode } from '~/services/api/ApiError';

const MESSAGE_BY_CODE: Partial<Record<string, string>> = {
  invalid_code: ACCOUNT_TEXT.wrongCode,
  rate_limited: ACCOUNT_TEXT.rateLimited,
  mail_unavailable: ACCOUNT_TEXT.mailUnavailable,
  unreachable: ERROR_TEXT.connection.message,
} satisfies Partial<Record<ApiErrorCode, string>>;

/** Returns the message to show beside a field; `invalidInputMessage` is for a failed validation. */
export function describeSignInError(
  error: Error | null,
  invalidInputMessage: string,
): string | null {
  if (!error) return null;
  if (error instanceof z.ZodError || hasErrorCode(error, 'invalid_request'))
    return invalidInputMessage;
  return (error instanceof ApiError && MESSAGE_BY_CODE[error.code]) || ERROR_TEXT.unknown.message;
}
