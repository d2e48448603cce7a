import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';
import { yearSpanSchema } from '../generations/yearSpan';
import { DATA_FOLDER } from '../paths';

const choices = z.string().transform((text) => text.split('|'));

const townSchema = z.object({
  town: z.string(),
  region: z.string(),
  area_code: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});

/** A model over the years in which it had these engines. A blank is a fact left unlisted. */
const vehicleKindSchema = z.object({
  make: z.string(),
  model: z.string(),
  years: yearSpanSchema,
  weight: z.coerce.number().positive(),
  engines: choices,
  trims: choices,
  yard_wording: z.string(),
});
export type VehicleKind = z.infer<typeof vehicleKindSchema>;

function readTable<Row>(name: string, schema: z.ZodType<Row>): Row[] {
  const text = readFileSync(join(DATA_FOLDER, 'sample', name), 'utf8');
  return z.array(schema).parse(Papa.parse(text, { header: true, skipEmptyLines: true }).data);
}

/** Neighbours come together, so even a few yards have others in range. */
export const TOWNS = readTable('towns.csv', townSchema);
export const VEHICLE_KINDS = readTable('cars.csv', vehicleKindSchema);
