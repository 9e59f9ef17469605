import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyLoggerOptions } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './auth/accountRoutes';
import { registerAuthentication, requireAccount } from './auth/authentication';
import { registerSignInRoutes } from './auth/signInRoutes';
import { registerButlerRoutes } from './butler/butlerRoutes';
import { registerEntitlementRoutes } from './entitlement/entitlementRoutes';
import type { ReceiptVerifier } from './entitlement/receiptVerifier';
import { registerConnectionDraining } from './http/connectionDraining';
import { registerErrorHandlers, sendError } from './http/errorHandlers';
import { registerHealthRoute } from './http/healthRoute';
import { ignoreEmptyBody } from './http/ignoreEmptyBody';
import { registerRateLimit } from './http/rateLimit';
import type { ApiServer, RouteContext } from './http/types';
import type { Mailer } from './mail/smtpMailer';
import { registerPlaceRoutes } from './places/placeRoutes';
import { registerTravelRoutes } from './travel/travelRoutes';
import { registerWeatherRoutes } from './weather/weatherRoutes';

const BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export interface ServerOptions extends RouteContext {
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  rateLimitPerMinute: number;
  /** Addresses or CIDR ranges whose X-Forwarded-For header identifies the client. */
  trustedProxies: string[];
  logger: FastifyLoggerOptions;
  /** Adds plugins and routes. Their hooks run before authentication and the rate limit. */
  registerExtensions?: (app: ApiServer) => Promise<void>;
}

/** Builds the HTTP API. The caller starts it with `listen` and owns `options.database`. */
export async function createServer(options: ServerOptions): Promise<ApiServer> {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
    logger: options.logger,
    // Request URLs hold the addresses and coordinates of users.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(app);
  registerConnectionDraining(app);
  await app.register(helmet);
  await options.registerExtensions?.(app);
  registerAuthentication(app, options);
  await registerRateLimit(app, options.rateLimitPerMinute);
  app.addHook('onRequest', ignoreEmptyBody);

  registerHealthRoute(app, options);
  registerSignInRoutes(app, options);
  await app.register(async (scope: ApiServer) => registerProtectedRoutes(scope, options));
  return app;
}

function registerProtectedRoutes(app: ApiServer, options: ServerOptions): void {
  app.addHook('onRequest', requireAccount);
  registerAccountRoutes(app, options);
  registerEntitlementRoutes(app, options);
  registerPlaceRoutes(app, options);
  registerTravelRoutes(app, options);
  registerWeatherRoutes(app, options);
  registerButlerRoutes(app, options);
}
