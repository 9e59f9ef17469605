import { z } from 'zod';
import { timestampSchema } from '@contracts/common';
import { weatherCodeSchema } from '@contracts/weather';
import { HttpError } from '@server/http/HttpError';
import type { ApiServer } from '@server/http/types';
import type { SimulatedConditions } from './SimulatedConditions';
import type { SmtpSink } from './smtpSink';

/** The routes of the control panel and the end-to-end tests. They need no bearer token. */
export function registerDevRoutes(
  app: ApiServer,
  conditions: SimulatedConditions,
  smtpSink: SmtpSink,
): void {
  app.get('/dev/mail', async () => {
    const mail = smtpSink.mails.at(-1);
    if (!mail) throw new HttpError('not_found', 'No mail has been sent');
    return { to: mail.to, code: mail.code };
  });

  app.put(
    '/dev/weather',
    { schema: { body: z.object({ weatherCode: weatherCodeSchema.nullable() }) } },
    async ({ body }, reply) => {
      conditions.setWeather(body.weatherCode);
      return reply.status(204).send();
    },
  );

  app.put(
    '/dev/congestion',
    { schema: { body: z.object({ isCongested: z.boolean() }) } },
    async ({ body }, reply) => {
      conditions.setCongestion(body.isCongested);
      return reply.status(204).send();
    },
  );

  app.put(
    '/dev/clock',
    { schema: { body: z.object({ now: timestampSchema }) } },
    async ({ body }, reply) => {
      conditions.setNow(body.now);
      return reply.status(204).send();
    },
  );
}
