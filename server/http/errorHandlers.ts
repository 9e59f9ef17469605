import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_BY_ERROR_CODE, type ErrorResponse } from '@contracts/errors';
import { HttpError } from './HttpError';
import type { ApiServer } from './types';

const MAX_REPORTED_FIELD_COUNT = 5;

export function registerErrorHandlers(app: ApiServer): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new HttpError('not_found', 'No route matches the method and path');
  });
}

/** Responds with `{ code, message }`. The cause of a server fault goes only to the log. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = convertToHttpError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= STATUS_BY_ERROR_CODE.internal_error) {
    request.log.error({ err: error, route: request.routeOptions.url }, message);
  }
  reply.status(status).send({ code, message } satisfies ErrorResponse);
}

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) return new HttpError('invalid_request', describeInvalidFields(error));

  const { statusCode = STATUS_BY_ERROR_CODE.internal_error, message } = error;
  if (statusCode === STATUS_BY_ERROR_CODE.payload_too_large) {
    return new HttpError('payload_too_large', message);
  }
  return statusCode < STATUS_BY_ERROR_CODE.internal_error
    ? new HttpError('invalid_request', message)
    : new HttpError('internal_error', 'Internal server error');
}

/** Returns, for example, "body.origin.lat: Too big: expected number to be <=90". */
function describeInvalidFields({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_FIELD_COUNT)
    .map(({ instancePath, message }) => {
      const fieldPath = [validationContext, ...instancePath.split('/')].filter(Boolean).join('.');
      return `${fieldPath}: ${message}`;
    })
    .join('; ');
}
