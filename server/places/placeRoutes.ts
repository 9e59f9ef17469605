import { placesQuerySchema, placesResponseSchema } from '@contracts/places';
import type { ApiServer, RouteContext } from '@server/http/types';

export function registerPlaceRoutes(app: ApiServer, context: RouteContext): void {
  const selectTowns = context.database.prepare<
    [string],
    { name: string; lat: number; lon: number }
  >('SELECT name, lat, lon FROM towns WHERE name = ? LIMIT 8');
  app.get(
    '/places',
    { schema: { querystring: placesQuerySchema, response: { 200: placesResponseSchema } } },
    ({ query }) => ({
      places: selectTowns
        .all(query.q)
        .map((town) => ({ ...town, address: town.name, precision: 'town' as const })),
      isConfident: false,
    }),
  );
}
