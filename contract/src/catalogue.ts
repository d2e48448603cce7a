import * as z from '@junkyard/contract/zod';
import { ATTRIBUTE_NAMES, mapAttributes, readAttribute, type AttributeFilters } from './attributes';
import { countSchema, listOf } from './common';

const textsSchema = (description: string): z.ZodMiniType<string[]> =>
  z._default(z.array(z.string()), []).check(z.describe(description));

export const nameCountSchema = z.object({
  name: z.string(),
  count: countSchema,
  in_catalogue: z
    ._default(z.boolean(), true)
    .check(z.describe("False for a name that is kept in a yard's own words. These come last")),
  aliases: textsSchema('Other names that people type for it, as Chevy is for Chevrolet'),
});
export type NameCount = z.infer<typeof nameCountSchema>;
export const nameListSchema = listOf(nameCountSchema);

/** Written as the parameters of `/vehicles` are: one value, or several joined with commas. */
const filterFields = {
  ...mapAttributes(() => z.optional(z.string())),
  vin_prefix: z.optional(z.string()),
};

const anyOfEntrySchema = z.object({
  make: z.optional(z.string()),
  model: z.optional(z.string()),
  year_from: z.optional(z.int()),
  year_to: z.optional(z.int()),
  ...filterFields,
});

export const suggestionSchema = z.object({
  label: z.string().check(z.describe('All that was understood')),
  make: z.nullable(z.string()),
  model: z.nullable(z.string()),
  year_from: z.nullable(z.int()),
  year_to: z.nullable(z.int()),
  ...filterFields,
  any_of: z
    .optional(z.array(anyOfEntrySchema))
    .check(z.describe('Only for several vehicles. Make, model and years then repeat the first')),
  unused: textsSchema('The typed words that are no part of this search, in order'),
  notes: textsSchema('Sentences to show with it, such as why a word could not be used'),
  confident: z
    ._default(z.boolean(), true)
    .check(z.describe('False for a guess, or one of several readings: ask before searching')),
});
export type Suggestion = z.infer<typeof suggestionSchema>;
export const suggestionListSchema = listOf(suggestionSchema);

export interface SuggestedVehicle extends Pick<
  Suggestion,
  'make' | 'model' | 'year_from' | 'year_to'
> {
  attributes: AttributeFilters;
  vin_prefix: string | null;
}

/** The one or more vehicles of a suggestion, with their attribute filters as values. */
export function suggestedVehicles(suggestion: Suggestion): SuggestedVehicle[] {
  return (suggestion.any_of ?? [suggestion]).map((entry) => {
    const filters = ATTRIBUTE_NAMES.flatMap((name) => {
      const values = entry[name]?.split(',').flatMap((text) => readAttribute(name, text) ?? []);
      return values ? [[name, values]] : [];
    });
    return {
      make: entry.make ?? null,
      model: entry.model ?? null,
      year_from: entry.year_from ?? null,
      year_to: entry.year_to ?? null,
      attributes: Object.fromEntries(filters) as AttributeFilters,
      vin_prefix: entry.vin_prefix ?? null,
    };
  });
}

export const relatedModelSchema = z.object({
  make: z.string(),
  model: z.string(),
  year_from: z.int(),
  year_to: z.int(),
});
export type RelatedModel = z.infer<typeof relatedModelSchema>;

export const generationSchema = z.object({
  label: z.string().check(z.describe('Without the years, as in "6th generation"')),
  codes: textsSchema('What owners call it, the most usual first: E46, Mk4, Fox body'),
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
