import { z } from 'zod';

export interface YearSpan {
  year_from: number;
  year_to: number;
}

/** Model years as data files write them: `1996-2000`. */
export const yearSpanSchema = z
  .string()
  .regex(/^\d{4}-\d{4}$/, 'must be two model years, as in 1996-2000')
  .transform((text): YearSpan => ({
    year_from: Number(text.slice(0, 4)),
    year_to: Number(text.slice(5)),
  }))
  .refine((span) => span.year_from <= span.year_to, 'must not end before it starts');

export function includesYear(span: YearSpan, year: number): boolean {
  return span.year_from <= year && year <= span.year_to;
}

/** The years that both have, or null when there are none. */
export function overlap(a: YearSpan, b: YearSpan): YearSpan | null {
  const year_from = Math.max(a.year_from, b.year_from);
  const year_to = Math.min(a.year_to, b.year_to);
  return year_from <= year_to ? { year_from, year_to } : null;
}
