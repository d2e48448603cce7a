import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { VIN_FOLDER } from './files';

export const namesSchema = z.string().transform((text) => text.split(/,\s+/));
export const numberSchema = z.coerce.number<string>().positive();

/** Each file is keyed by lists of makes. Gives every make with each value that it is under. */
export function readByMake<Value>(name: string, schema: z.ZodType<Value>): [string, Value][] {
  const text = readFileSync(join(VIN_FOLDER, `${name}.yaml`), 'utf8');
  const file = z.record(z.string(), schema).parse(parse(text, { schema: 'failsafe' }));
  return Object.entries(file).flatMap(([makes, value]) =>
    namesSchema.parse(makes).map((make): [string, Value] => [make, value]),
  );
}

/** "Silverado 1500", then "Silverado": what is said of a name holds for the names that extend it. */
export function broaderNames(model: string | null): string[] {
  const words = model?.split(' ') ?? [];
  return words.map((_, dropped) => words.slice(0, words.length - dropped).join(' '));
}
