import type { ModelHistory } from './histories';
import type { YearSpan } from './yearSpan';

/** The years of one model that owners call by a code. */
export interface CodedGeneration {
  code: string;
  make: string;
  model: string;
  years: YearSpan;
  leads: boolean;
}

/** Generations in a row that share a code, as the Panthers do, become one span. */
export function listCodes({ make, model, eras }: ModelHistory): CodedGeneration[] {
  const coded: CodedGeneration[] = [];
  for (const { codes, facelifts, years: whole, leads } of eras) {
    const named = [...codes.map((code) => [code, whole] as const), ...Object.entries(facelifts)];
    for (const [code, years] of named) {
      const before = coded.find(
        (each) => each.code === code && each.years.year_to + 1 >= years.year_from,
      );
      if (before) before.years = { ...before.years, year_to: years.year_to };
      else coded.push({ code, make, model, years, leads });
    }
  }
  return coded;
}
