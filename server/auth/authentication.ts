import type { FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from '@server/http/HttpError';
import type { ApiServer, RouteContext } from '@server/http/types';
import { resumeSession } from './sessionStore';

/** Resolves the bearer token of every request to `request.accountId`. It rejects nothing. */
export function registerAuthentication(app: ApiServer, { database, getNow }: RouteContext): void {
  app.decorateRequest('isAuthenticated', false);
  app.decorateRequest('accountId');
  app.addHook('onRequest', async (request) => {
    const accountId = resumeSession(database, readBearerToken(request), getNow());
    if (accountId === null) return;
    request.isAuthenticated = true;
    request.accountId = accountId;
  });
}

export async function requireAccount(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (request.isAuthenticated) return;
  reply.header('www-authenticate', 'Bearer');
  throw new HttpError('unauthorized', 'The bearer token is missing, unknown or expired');
}

/** Returns an empty string when the Authorization header holds no bearer token. */
export function readBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
}
