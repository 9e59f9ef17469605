import type { ErrorCode } from '@contracts/errors';

/** An error that the error handler sends to the client, with the status of its `code`. */
export class HttpError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
