import { butlerTaskParamsSchema, butlerTaskUpdateSchema } from '@contracts/butler';
import { HttpError } from '@server/http/HttpError';
import type { ApiServer, RouteContext } from '@server/http/types';
import { updateTaskDone } from './butlerStore';

export function registerButlerRoutes(app: ApiServer, { database }: RouteContext): void {
  app.patch(
    '/butler/tasks/:id',
    { schema: { params: butlerTaskParamsSchema, body: butlerTaskUpdateSchema } },
    (request, reply) => {
      if (!updateTaskDone(database, request.accountId, request.params.id, request.body.done)) {
        throw new HttpError('not_found', `No butler task has id ${request.params.id}`);
      }
      return reply.code(204).send();
    },
  );
}
