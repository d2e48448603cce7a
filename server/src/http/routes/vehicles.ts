import {
  MAX_VEHICLE_IDS,
  NEAR_HEADER,
  type VehiclePage,
  vehiclePageSchema,
  vehicleSummarySchema,
  yardCountListSchema,
} from '@junkyard/contract';
import { z } from 'zod';
import { readVehiclesById } from '../../db/vehicleRows';
import { readCursor } from '../../search/queries/cursor';
import { lookupPage } from '../../search/queries/lookup';
import { findPage } from '../../search/queries/page';
import { summarize } from '../../search/queries/summary';
import { countByYard } from '../../search/queries/yardCounts';
import { withSummary } from '../../search/replies/pageJson';
import { flag, idList, instant, vehicleFilter, wholeNumber } from '../parameters';
import type { Routes } from '../routeContext';

const JSON_TYPE = 'application/json; charset=utf-8';

const cursor = z.string().transform((text, context) => {
  const read = readCursor(text);
  if (!read) context.addIssue("must be an earlier answer's next_page");
  return read;
});

const pageQuery = vehicleFilter
  .safeExtend({
    sort: z.enum(['newest', 'distance']).optional(),
    page: cursor.optional().describe('The `next_page` of the page before'),
    after_seq: wholeNumber.optional().describe('Arrivals after this `seq`, oldest first'),
    first_seen_since: instant.optional().describe('Arrivals from this instant, oldest first'),
    ids: idList(MAX_VEHICLE_IDS).optional(),
    summary: flag.optional(),
    now: instant.optional(),
    seen_seq: wholeNumber.optional(),
  })
  .refine(({ sort, near }) => sort !== 'distance' || near !== undefined, {
    path: ['sort'],
    message: 'distance needs near',
  })
  .refine((query) => !query.ids || Object.keys(query).length === 1, {
    path: ['ids'],
    message: 'goes with no other parameter',
  });

const countQuery = vehicleFilter.safeExtend({
  now: instant.optional().describe("Ages are measured from here; by default, the server's clock"),
});

const summaryQuery = countQuery.safeExtend({ seen_seq: wholeNumber.optional() });

export const vehicleRoutes: Routes = (app, { db, inventory }, done) => {
  app.addHook('preValidation', (request, _reply, next) => {
    const near = request.headers[NEAR_HEADER.toLowerCase()];
    const query = request.query as Record<string, unknown>;
    if (near !== undefined && !query.ids) request.query = { near, ...query };
    next();
  });

  // Two of these replies are written from ready-made JSON, and so go untyped.
  app.get<{ Reply: Buffer | VehiclePage }>(
    '/vehicles',
    {
      schema: {
        summary: 'Search listed cars, or look up cars by id',
        querystring: pageQuery,
        response: { 200: vehiclePageSchema },
      },
    },
    async (request, reply) => {
      const { ids, sort, page, summary, now, seen_seq, ...filter } = request.query as z.infer<
        typeof pageQuery
      >;
      reply.type(JSON_TYPE);
      if (ids) {
        const found = await readVehiclesById(db, ids);
        return lookupPage(await inventory(), ids, found);
      }
      const index = await inventory();
      const json = findPage(index, filter, { sort, page });
      return summary && !page
        ? withSummary(json, summarize(index, { ...filter, now, seen_seq }))
        : json;
    },
  );

  app.get<{ Reply: Buffer }>(
    '/vehicles/counts',
    {
      schema: {
        summary: 'Count matches at each yard that has any',
        querystring: countQuery,
        response: { 200: yardCountListSchema },
      },
    },
    async ({ query }, reply) => {
      reply.type(JSON_TYPE);
      return countByYard(await inventory(), query as z.infer<typeof countQuery>);
    },
  );

  app.get(
    '/vehicles/summary',
    {
      schema: {
        summary: "Count matches for a list's header and filter choices",
        querystring: summaryQuery,
        response: { 200: vehicleSummarySchema },
      },
    },
    async ({ query }) => summarize(await inventory(), query),
  );
  done();
};
