import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { DATA_FOLDER } from '../paths';
import { yearSpanSchema } from './yearSpan';

const eraSchema = z.strictObject({
  years: yearSpanSchema,
  label: z.string().min(1),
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

/** The histories in one file's text. A mistake is reported with the file's name and the entry. */
export function parseHistories(text: string, fileName: string): ModelHistory[] {
  // The failsafe schema reads every value as text: "911" and "1e3" are names.
  const file = fileSchema.safeParse(parse(text, { schema: 'failsafe' }));
  if (!file.success) throw new Error(`${fileName}: ${z.prettifyError(file.error)}`);
  return Object.entries(file.data).flatMap(([make, models]) =>
    Object.entries(models).map(([model, eras]) => ({ make, model, eras })),
  );
}

export function readHistories(): ModelHistory[] {
  const folder = join(DATA_FOLDER, 'generations');
  return readdirSync(folder)
    .filter((name) => name.endsWith('.yaml'))
    .sort()
    .flatMap((name) => parseHistories(readFileSync(join(folder, name), 'utf8'), name));
}
