import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from '@server/database/openDatabase';

export type ApiServer = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface RouteContext {
  database: Database;
  /** Returns milliseconds since the Unix epoch. */
  getNow: () => number;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** True when the request holds the bearer token of an unexpired session. */
    isAuthenticated: boolean;
    /** Set by the bearer token hook on every protected route. */
    accountId: number;
  }
}
