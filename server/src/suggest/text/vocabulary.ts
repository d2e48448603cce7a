import { join } from 'node:path';
import { z } from 'zod';
import { readDataFile, spacedListSchema } from '../../catalogue/data/dataFile';
import { once } from '../../once';
import { DATA_FOLDER } from '../../paths';

export const SUGGEST_FOLDER = join(DATA_FOLDER, 'suggest');

const wordsSchema = spacedListSchema.transform(
  (words): ReadonlySet<string> => new Set(words.flatMap((word) => [word, `${word}s`])),
);

const vocabularySchema = z.strictObject({
  asides: wordsSchema,
  trims: wordsSchema,
  phrases: wordsSchema,
  units: wordsSchema,
  counts: wordsSchema,
  labels: wordsSchema,
  wheels: wordsSchema,
  sizedParts: wordsSchema,
  trimmings: wordsSchema,
  engineWords: wordsSchema,
});

export const typedVocabulary = once(() =>
  readDataFile(join(SUGGEST_FOLDER, 'words.yaml'), vocabularySchema),
);
