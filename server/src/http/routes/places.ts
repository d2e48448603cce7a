import { placeListSchema, yardListSchema, type Place } from '@junkyard/contract';
import { z } from 'zod';
import { geocode, nearestPlace, placesAround } from '../../geocode';
import { listYards } from '../../search/replies/yardList';
import { instant, point, typedText } from '../parameters';
import type { Routes } from '../routeContext';

const placeQuery = z
  .strictObject({
    q: typedText.optional().describe('A town, an address, or a ZIP or postal code'),
    near: point.optional().describe('lat,lng: the town that names this position'),
    around: point.optional().describe('lat,lng: the towns that label a map centred here'),
  })
  .refine((query) => Object.keys(query).length === 1, 'give one of q, near and around');

function findPlaces({ q = '', near, around }: z.infer<typeof placeQuery>): Place[] {
  if (around) return placesAround(around);
  if (!near) return geocode(q);
  const nearest = nearestPlace(near);
  return nearest ? [nearest] : [];
}

export const placeRoutes: Routes = (app, { inventory }, done) => {
  app.get(
    '/yards',
    {
      schema: {
        summary: 'List yards, inactive ones too',
        querystring: z.strictObject({
          updated_since: instant.optional().describe("An earlier answer's `synced_at`"),
        }),
        response: { 200: yardListSchema },
      },
    },
    async ({ query }) => listYards(await inventory(), query.updated_since),
  );

  app.get(
    '/geocode',
    {
      schema: {
        summary: 'Find places in the US and Canada, best first',
        querystring: placeQuery,
        response: { 200: placeListSchema },
      },
    },
    ({ query }) => ({ items: findPlaces(query) }),
  );

  app.post(
    '/geocode',
    {
      schema: {
        summary: 'Find places, with the question kept out of the address and so out of logs',
        body: placeQuery,
        response: { 200: placeListSchema },
      },
    },
    ({ body }) => ({ items: findPlaces(body) }),
  );
  done();
};
