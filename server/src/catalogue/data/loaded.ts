import { join } from 'node:path';
import { z } from 'zod';
import { COLOR_NAMES } from '@junkyard/contract';
import { once } from '../../once';
import { CATALOGUE_FOLDER, readDataFile, spacedListSchema } from './dataFile';
import { readMakeFiles } from './makeFiles';

const wordSetSchema = spacedListSchema.transform((words) => new Set(words));

const vocabularySchema = z.strictObject({
  placeholders: wordSetSchema,
  synonyms: z
    .record(z.string(), spacedListSchema)
    .transform(
      (byWord) =>
        new Map(Object.entries(byWord).flatMap(([word, forms]) => forms.map((f) => [f, word]))),
    ),
  bodies: wordSetSchema,
  fillers: wordSetSchema,
  trims: wordSetSchema,
  otherGoods: wordSetSchema,
  company: wordSetSchema,
  corporations: z.array(z.strictObject({ names: wordSetSchema, makes: z.array(z.string()) })),
});

const paintsSchema = z.record(
  z.enum(COLOR_NAMES),
  z.strictObject({ words: wordSetSchema, hints: wordSetSchema }),
);

export const catalogueData = once(() => readMakeFiles());
export const vocabulary = once(() =>
  readDataFile(join(CATALOGUE_FOLDER, 'words.yaml'), vocabularySchema),
);
export const paints = once(() => readDataFile(join(CATALOGUE_FOLDER, 'colors.yaml'), paintsSchema));
