import {
  butlerPlanSchema,
  butlerRequestSchema,
  butlerTaskParamsSchema,
  butlerTaskUpdateSchema,
} from '@contracts/butler';
import { readEntitlement } from '@server/entitlement/entitlementStore';
import { HttpError } from '@server/http/HttpError';
import type { ApiServer, RouteContext } from '@server/http/types';
import { updateTaskDone } from './butlerStore';
import { generatePlan } from './generatePlan';

export function registerButlerRoutes(app: ApiServer, { database, getNow }: RouteContext): void {
  app.post(
    '/butler/generate',
    { schema: { body: butlerRequestSchema, response: { 200: butlerPlanSchema } } },
    async ({ accountId, body }) => {
      const now = getNow();
      if (!readEntitlement(database, accountId, now).premium) {
        throw new HttpError('premium_required', 'The butler requires a premium entitlement');
      }
      return generatePlan(database, accountId, body, now);
    },
  );

  app.patch(
    '/butler/tasks/:id',
    { schema: { params: butlerTaskParamsSchema, body: butlerTaskUpdateSchema } },
    async ({ accountId, params, body }, reply) => {
      if (!updateTaskDone(database, accountId, params.id, body.done)) {
        throw new HttpError('not_found', `No butler task has id ${params.id}`);
      }
      return reply.status(204).send();
    },
  );
}
