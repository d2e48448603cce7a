import { groupBy } from '../collections';
import { labelOf } from '../files/cells';
import type { Page } from '../files/page';
import type { Paging } from '../files/paging';
import { rowsOf } from '../files/table';
import type { VehicleField } from './vehicleLayout';

export type VehiclePage = Page<VehicleField>;

/** A page with its rows counted. */
export interface CountedPage {
  paging: Paging;
  size: number;
  /** Of the rows that have a stock number or a VIN. */
  identities: string[];
  /** The same for two pages with the same vehicles. */
  signature: string;
}

export async function countPage({ tables, paging }: VehiclePage): Promise<CountedPage> {
  const identities: string[] = [];
  const keys: string[] = [];
  for (const table of tables) {
    const { yard, stock, vin, year, make, model, vehicle, row, added } = table.columns;
    for (const { cells } of await rowsOf(table)) {
      const valuesOf = (...columns: (number | undefined)[]): string =>
        columns.map((column = -1) => labelOf(cells[column])).join('\t');
      const key = valuesOf(yard, stock, vin, year, make, model, vehicle);
      if (/[1-9]/.test(valuesOf(stock, vin))) identities.push(key);
      keys.push(`${key}\t${valuesOf(row, added)}`);
    }
  }
  const size = keys.length === 0 ? 0 : (paging.size ?? keys.length);
  return { paging, size, identities, signature: keys.sort().join('\n') };
}

/** The rows of some pages, less those that an earlier page had: a list may shift while it is read. */
export function vehiclesIn(pages: readonly CountedPage[]): number {
  const seen = new Set<string>();
  let count = 0;
  for (const { size, identities } of pages) {
    count += size - identities.filter((identity) => seen.has(identity)).length;
    for (const identity of identities) seen.add(identity);
  }
  return count;
}

export const showsOtherPages = ({
  total,
  pages = 0,
  leastPages = 0,
  more,
  isLater,
}: Paging): boolean =>
  total !== undefined || Math.max(pages, leastPages) > 1 || Boolean(more) || isLater === true;

export function fewerThanDeclared(pages: readonly CountedPage[], total = 0): string | undefined {
  const count = vehiclesIn(pages);
  return count < total ? `it holds ${count} of the ${total} cars that it declares` : undefined;
}

/** How the pages of a list show that some are missing, or undefined when they do not. */
export function shortfallOf(all: readonly CountedPage[]): string | undefined {
  const pages = [...new Map(all.map((page) => [page.signature, page])).values()];
  // Pages that declare different totals are of different lists, such as one for each make.
  const undeclared = pages.filter(({ paging }) => paging.total === undefined);
  for (const [total, list] of groupBy(pages, ({ paging }) => paging.total?.toString() ?? null)) {
    const shortfall = fewerThanDeclared([...list, ...undeclared], Number(total));
    if (shortfall) return shortfall;
  }
  const signs = pages.map(({ paging }) => paging);
  const needed = Math.max(...signs.flatMap(({ pages = 0, leastPages = 0 }) => [pages, leastPages]));
  if (needed > pages.length)
    return `it holds ${pages.length} of the list's ${needed} or more pages`;
  if (signs.every(({ more }) => more)) return `it ${signs.at(-1)?.more}`;
  return signs.every(({ isLater }) => isLater) ? 'it lacks the first page of its list' : undefined;
}
