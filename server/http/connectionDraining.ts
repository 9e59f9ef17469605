import type { ApiServer } from './types';

/**
 * Ends each connection after its last response once the server is closing. Otherwise a keep-alive
 * connection with a request in flight delays the shutdown until its idle timeout of 72 seconds.
 */
export function registerConnectionDraining(app: ApiServer): void {
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });
}
