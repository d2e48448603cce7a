import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { readDataFile } from '../catalogue/data/dataFile';
import { DATA_FOLDER } from '../paths';
import { yearSpanSchema } from './yearSpan';

const eraSchema = z.strictObject({
  years: yearSpanSchema,
  label: z.string().min(1),
  /** What owners call it, the most usual first. */
  codes: z.array(z.string().min(1)).default([]),
  /** Owners' names for some of its years: New Edge. */
  facelifts: z.record(z.string(), yearSpanSchema).default({}),
  /** Its codes mean this model when none is named, though other models share them. */
  leads: z.stringbool().default(false),
  /** Generations that name the same platform are related. */
  platform: z.string().min(1).optional(),
  /** The model skipped one or more years before this generation. */
  revived: z.literal('true').optional(),
});
export type Era = z.infer<typeof eraSchema>;

const fileSchema = z.record(z.string(), z.record(z.string(), z.array(eraSchema).min(1)));

export interface ModelHistory {
  make: string;
  model: string;
  eras: Era[];
}

export function readHistories(folder = join(DATA_FOLDER, 'generations')): ModelHistory[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.yaml'))
    .sort()
    .flatMap((name) => Object.entries(readDataFile(join(folder, name), fileSchema)))
    .flatMap(([make, models]) =>
      Object.entries(models).map(([model, eras]) => ({ make, model, eras })),
    );
}
