import type { ApiServer, RouteContext } from '@server/http/types';
import { deleteAccount } from './accountStore';
import { readBearerToken } from './authentication';
import { deleteSession } from './sessionStore';

export function registerAccountRoutes(app: ApiServer, { database }: RouteContext): void {
  app.delete('/auth/session', async (request, reply) => {
    deleteSession(database, readBearerToken(request));
    return reply.status(204).send();
  });

  app.delete('/account', async (request, reply) => {
    deleteAccount(database, request.accountId);
    return reply.status(204).send();
  });
}
