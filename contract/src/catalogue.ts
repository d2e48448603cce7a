import * as z from '@junkyard/contract/zod';
import { countSchema, listOf } from './common';

export const nameCountSchema = z.object({ name: z.string(), count: countSchema });
export type NameCount = z.infer<typeof nameCountSchema>;
export const nameListSchema = listOf(nameCountSchema);

export const suggestionSchema = z.object({
  label: z.string(),
  make: z.nullable(z.string()),
  model: z.nullable(z.string()),
  year_from: z.nullable(z.int()),
  year_to: z.nullable(z.int()),
});
export type Suggestion = z.infer<typeof suggestionSchema>;
export const suggestionListSchema = listOf(suggestionSchema);

export const relatedModelSchema = z.object({
  make: z.string(),
  model: z.string(),
  year_from: z.int(),
  year_to: z.int(),
});
export type RelatedModel = z.infer<typeof relatedModelSchema>;

export const generationSchema = z.object({
  label: z.string().check(z.describe('Without the years, as in "6th generation"')),
  year_from: z.int(),
  year_to: z.int(),
  related: z
    .array(relatedModelSchema)
    .check(z.describe('Each for the years it shares with this generation')),
});
export type Generation = z.infer<typeof generationSchema>;
export const generationListSchema = listOf(generationSchema);

/** The related models that `related=true` adds to a search, each cut to the searched years. */
export function relatedWithin(
  generations: readonly Generation[],
  yearFrom: number | null | undefined,
  yearTo: number | null | undefined,
): RelatedModel[] {
  return generations
    .flatMap((generation) => generation.related)
    .map((related) => ({
      ...related,
      year_from: Math.max(related.year_from, yearFrom ?? -Infinity),
      year_to: Math.min(related.year_to, yearTo ?? Infinity),
    }))
    .filter((related) => related.year_from <= related.year_to);
}
