import {
  NEAR_HEADER,
  vehiclePageSchema,
  vehicleSummarySchema,
  yardCountListSchema,
  type VehiclePage,
} from '@junkyard/contract';
import type { preValidationHookHandler } from 'fastify';
import type { z } from 'zod';
import { readVehiclesById } from '../../db/vehicleRows';
import { lookupPage } from '../../search/queries/lookup';
import { findPage } from '../../search/queries/page';
import { summarize } from '../../search/queries/summary';
import { countByYard } from '../../search/queries/yardCounts';
import { withSummary } from '../../search/replies/pageJson';
import type { Routes } from '../routeContext';
import { countQuery, pageQuery, summaryQuery } from '../vehicleParameters';

const JSON_TYPE = 'application/json; charset=utf-8';
const NEAR = NEAR_HEADER.toLowerCase();

/** The header stands for `near=`, which wins if both are sent. A look-up by id has no use for it. */
const readNearHeader: preValidationHookHandler = (request, _reply, done) => {
  const near = request.headers[NEAR];
  const query = request.query as Record<string, unknown>;
  if (near !== undefined && query.ids === undefined) query.near ??= near;
  done();
};

export const vehicleRoutes: Routes = (app, { db, inventory }, done) => {
  app.addHook('preValidation', readNearHeader);

  // Two of these replies are written as ready-made JSON, and so are typed by hand.
  app.get<{ Querystring: z.infer<typeof pageQuery>; Reply: Buffer | VehiclePage }>(
    '/vehicles',
    {
      schema: {
        summary: 'Search listed vehicles, or look up vehicles by id',
        querystring: pageQuery,
        response: { 200: vehiclePageSchema },
      },
    },
    async ({ query }, reply) => {
      const { ids, sort, page, summary, now, seen_seq, ...filter } = query;
      if (ids) {
        const found = await readVehiclesById(db, ids);
        return lookupPage(await inventory(), ids, found);
      }
      const index = await inventory();
      reply.type(JSON_TYPE);
      if (!summary || page) return findPage(index, filter, { sort, page });
      const counts = summarize(index, { now, seen_seq, ...filter });
      return withSummary(findPage(index, filter, { sort, total: counts.total }), counts);
    },
  );

  app.get<{ Querystring: z.infer<typeof countQuery>; Reply: Buffer }>(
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
      return countByYard(await inventory(), query);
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
