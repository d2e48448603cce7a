import { relatedWithin, type Generation, type RelatedModel } from '@junkyard/contract';
import { describeYears, type YearRange } from './vehicleChoice';

/** "1996–2000 · 6th generation". */
export function describeGeneration(generation: Generation): string {
  return `${describeYears(generation)} · ${generation.label}`;
}

export function coversSameYears(a: YearRange, b: YearRange): boolean {
  return a.year_from === b.year_from && a.year_to === b.year_to;
}

/** The generations that a single chosen year can widen to: two in a changeover year. */
export function widerGenerations(
  generations: readonly Generation[],
  years: YearRange,
): Generation[] {
  const year = years.year_from;
  if (year === null || year !== years.year_to) return [];
  return generations.filter(
    (each) => each.year_from <= year && year <= each.year_to && !coversSameYears(each, years),
  );
}

/** The related models for these years, with the touching ranges of each model joined. */
export function relatedModels(
  generations: readonly Generation[],
  years: YearRange,
): RelatedModel[] {
  const joined: RelatedModel[] = [];
  const pieces = relatedWithin(generations, years.year_from, years.year_to);
  for (const piece of pieces.sort((a, b) => a.year_from - b.year_from)) {
    const earlier = joined.find(
      (each) =>
        each.make === piece.make &&
        each.model === piece.model &&
        each.year_to + 1 >= piece.year_from,
    );
    if (earlier) earlier.year_to = Math.max(earlier.year_to, piece.year_to);
    else joined.push(piece);
  }
  return joined;
}

export function describeRelated(related: RelatedModel): string {
  return `${related.make} ${related.model} ${describeYears(related)}`;
}
