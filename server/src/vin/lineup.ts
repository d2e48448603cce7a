import { groupBy } from '../collections';
import { once } from '../once';
import { VIN_ATTRIBUTE_NAMES, type VinAttributes } from './facts';
import { readBuiltFile } from './files';

export type OfferedAttributes = {
  [Name in keyof VinAttributes]: NonNullable<VinAttributes[Name]>[];
};

/** What a model came in, over a run of years in which that stayed the same. */
export interface Lineup {
  make: string;
  model: string;
  year_from: number;
  year_to: number;
  offered: OfferedAttributes;
}

/** By "make model", then by year: VINs' first 11 characters, joined with spaces. */
export type ExampleTable = Record<string, Record<number, string>>;

const lineups = once(() => readBuiltFile<Lineup[]>('lineups'));
const lineupsByModel = once(() => [
  ...groupBy(lineups(), ({ make, model }) => `${make} ${model}`).values(),
]);
const examples = once(() => readBuiltFile<ExampleTable>('examples'));

/** Every value that occurs in the lists, in order. */
export function mergeOffers(
  offers: readonly { [Name in keyof VinAttributes]: unknown }[],
): OfferedAttributes {
  const entries = VIN_ATTRIBUTE_NAMES.map((name) => {
    const values = new Set(offers.flatMap((offer) => offer[name] ?? []) as (string | number)[]);
    return [name, [...values].sort((a, b) => (a < b ? -1 : 1))];
  });
  return Object.fromEntries(entries) as OfferedAttributes;
}

/** What the wanted models came in during those years. An empty list is not known. */
export function offeredAttributes(
  isWanted: (make: string, model: string) => boolean,
  { year_from, year_to }: { year_from?: number | null; year_to?: number | null },
): OfferedAttributes {
  const wanted = lineupsByModel()
    .filter(([first]) => first && isWanted(first.make, first.model))
    .flat()
    .filter((run) => run.year_to >= (year_from ?? 0) && run.year_from <= (year_to ?? Infinity));
  return mergeOffers(wanted.map(({ offered }) => offered));
}

export const engineCodes = once(
  (): ReadonlySet<string> => new Set(lineups().flatMap(({ offered }) => offered.engine_code)),
);

/** Beginnings of VINs that a model could have had that year, one for each body, engine and drive. */
export function exampleVinStarts(make: string, model: string, year: number): string[] {
  return examples()[`${make} ${model}`]?.[year]?.split(' ') ?? [];
}
