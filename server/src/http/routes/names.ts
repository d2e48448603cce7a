import {
  attributeOptionsSchema,
  generationListSchema,
  nameListSchema,
  suggestionListSchema,
} from '@junkyard/contract';
import { z } from 'zod';
import { generationsOf } from '../../generations';
import { attributeOptions } from '../../search/queries/attributeOptions';
import { listNames, suggestSearches } from '../../search/queries/names';
import { flag, name, typedText, yardIds } from '../parameters';
import type { Routes } from '../routeContext';
import { modelQuery } from '../vehicleParameters';

const pickerQuery = z.strictObject({
  all: flag.optional().describe("Adds the catalogue's names that no yard lists"),
  yard_ids: yardIds,
});

export const nameRoutes: Routes = (app, { inventory }, done) => {
  app.get(
    '/makes',
    {
      schema: {
        summary: 'List makes, each with the number of vehicles that a search for it finds',
        querystring: pickerQuery,
        response: { 200: nameListSchema },
      },
    },
    async ({ query }) => ({ items: listNames(await inventory(), query) }),
  );

  app.get(
    '/models',
    {
      schema: {
        summary:
          "List a make's models, each with the number of vehicles that a search for it finds",
        querystring: pickerQuery.extend({ make: name.min(1) }),
        response: { 200: nameListSchema },
      },
    },
    async ({ query }) => ({ items: listNames(await inventory(), query) }),
  );

  app.get(
    '/suggest',
    {
      schema: {
        summary: 'Read typed text or a VIN as searches, best first',
        querystring: z.strictObject({ q: typedText }),
        response: { 200: suggestionListSchema },
      },
    },
    async ({ query }) => ({ items: suggestSearches(await inventory(), query.q) }),
  );

  app.get(
    '/generations',
    {
      schema: {
        summary: "List a model's generations and their related vehicles",
        querystring: z.strictObject({ make: name.min(1), model: name.min(1) }),
        response: { 200: generationListSchema },
      },
    },
    ({ query }) => ({ items: generationsOf(query.make, query.model) }),
  );

  app.get(
    '/attributes',
    {
      schema: {
        summary:
          'List the values of each attribute that a vehicle comes in, whether or not it is listed',
        querystring: modelQuery,
        response: { 200: attributeOptionsSchema },
      },
    },
    async ({ query }) => attributeOptions(await inventory(), query),
  );
  done();
};
