import { travelRequestSchema, travelResponseSchema } from '@contracts/travel';
import { calculateDistanceKm } from '@server/geo/distance';
import { HttpError } from '@server/http/HttpError';
import type { ApiServer, RouteContext } from '@server/http/types';

const WALK_MIN_PER_STRAIGHT_KM = 16;

export function registerTravelRoutes(app: ApiServer, context: RouteContext): void {
  context.database.exec('DELETE FROM travel_cache');
  app.post(
    '/travel',
    { schema: { body: travelRequestSchema, response: { 200: travelResponseSchema } } },
    ({ body: { origin, destination, mode } }) => {
      if (mode !== 'walk') throw new HttpError('no_route', `No route exists for mode ${mode}`);
      const minutes = Math.ceil(
        calculateDistanceKm(origin, destination) * WALK_MIN_PER_STRAIGHT_KM,
      );
      const legs = [{ kind: 'walk' as const, label: '目的地まで徒歩', minutes }];
      return { minutes, trafficDelayMin: 0, legs };
    },
  );
}
