import rateLimit, { type CreateRateLimitOptions } from '@fastify/rate-limit';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';
import type { ApiServer } from './types';

type RequestHook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/**
 * Limits every request. Signed-in requests count per account, because a mobile carrier puts many
 * phones behind one IP address.
 */
export async function registerRateLimit(app: ApiServer, limitPerMinute: number): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: millisecondsInMinute });
  const limitByAddress = createRateLimitHook(app, { max: limitPerMinute });
  const limitByAccount = createRateLimitHook(app, {
    max: limitPerMinute,
    keyGenerator: (request) => request.accountId,
  });
  app.addHook('onRequest', (request, reply) =>
    request.isAuthenticated ? limitByAccount(request, reply) : limitByAddress(request, reply),
  );
}

/** Returns a hook with its own counters, which are keyed by IP address by default. */
export function createRateLimitHook(app: ApiServer, options: CreateRateLimitOptions): RequestHook {
  const countRequest = app.createRateLimit(options);
  return async (request, reply) => {
    const usage = await countRequest(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    throw new HttpError('rate_limited', `The limit is ${usage.max} requests a minute`);
  };
}
