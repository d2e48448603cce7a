import { relatedWithin, type Generation, type RelatedModel } from '@junkyard/contract';
import { describeYears, type YearRange } from './vehicleChoice';

/** "1996–2000 · 6th generation (EK)". */
export function describeGeneration(generation: Generation): string {
  const {
    label,
    codes: [code],
  } = generation;
  const unsaid = code !== undefined && !label.toLowerCase().includes(code.toLowerCase());
  return `${describeYears(generation)} · ${unsaid ? `${label} (${code})` : label}`;
}

export function coversSameYears(a: YearRange, b: YearRange): boolean {
  return a.year_from === b.year_from && a.year_to === b.year_to;
}

/** True too for a model whose generations are not known. */
export function wasSoldIn(generations: readonly Generation[], years: YearRange): boolean {
  const overlaps = ({ year_from, year_to }: Generation): boolean =>
    year_from <= (years.year_to ?? Infinity) && year_to >= (years.year_from ?? -Infinity);
  return generations.length === 0 || generations.some(overlaps);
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

/** Those nearest to the chosen years come first, so that they need no scrolling. */
export function nearestGenerations(
  generations: readonly Generation[],
  years: YearRange,
): Generation[] {
  const from = years.year_from ?? years.year_to;
  const to = years.year_to ?? years.year_from;
  const distance = ({ year_from, year_to }: Generation): number =>
    from === null || to === null ? 0 : Math.abs(year_from - from) + Math.abs(year_to - to);
  return [...generations].sort((a, b) => distance(a) - distance(b));
}

/** The related models for these years, with the touching ranges of each model joined. */
export function relatedModels(
  generations: readonly Generation[],
  years: YearRange,
): RelatedModel[] {
  const joined: RelatedModel[] = [];
  const ranges = relatedWithin(generations, years.year_from, years.year_to);
  for (const range of ranges.sort((a, b) => a.year_from - b.year_from)) {
    const earlier = joined.find(
      (each) =>
        each.make === range.make &&
        each.model === range.model &&
        each.year_to + 1 >= range.year_from,
    );
    if (earlier) earlier.year_to = Math.max(earlier.year_to, range.year_to);
    else joined.push(range);
  }
  return joined;
}

/** It names the years only where they are not the chosen ones. */
export function describeRelated(related: RelatedModel, chosen: YearRange): string {
  const name = `${related.make} ${related.model}`;
  return coversSameYears(related, chosen) ? name : `${describeYears(related)} ${name}`;
}
