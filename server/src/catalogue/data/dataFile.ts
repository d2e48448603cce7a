import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { DATA_FOLDER } from '../../paths';

export const CATALOGUE_FOLDER = join(DATA_FOLDER, 'catalogue');

/** Every value is read as text, so that the model 300 and the year 2002 need no quotes. */
export function readDataFile<Data>(path: string, schema: z.ZodType<Data>): Data {
  try {
    return schema.parse(parse(readFileSync(path, 'utf8'), { schema: 'failsafe' }));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`The catalogue file ${path} is not valid:\n${reason}`, { cause });
  }
}

export const spacedListSchema = z.string().transform((text) => text.trim().split(/\s+/));
