import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 401,
  unauthorized: 401,
  premium_required: 403,
  not_found: 404,
  no_forecast: 404,
  trial_used: 409,
  payload_too_large: 413,
  invalid_receipt: 422,
  no_route: 422,
  no_service: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** `code` is an open string, so that an older app accepts a newer server's codes. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
