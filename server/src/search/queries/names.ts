import type { NameCount, Suggestion } from '@junkyard/contract';
import type { ModelCount } from '../../catalogue';
import { createSuggester } from '../../suggest';
import { perVersion, type InventoryIndex } from '../index/inventoryIndex';
import { planFor } from './plan';
import { remembered } from './remembered';
import { select, selectYards } from './selection';
import { countAtYards } from './tally';

/** The makes, or with `make`, its models. */
interface NameList {
  make?: string;
  all?: boolean;
}

/** How many vehicles each stored model has, in a fixed order, leaving out those with none. */
const countModels = perVersion(({ dictionaries, modelYearLists }): ModelCount[] =>
  dictionaries.models
    .map(({ make, model, years }) => {
      const count = years.reduce((sum, { code }) => sum + (modelYearLists[code]?.size ?? 0), 0);
      return { make, model, count };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => (`${a.make}\t${a.model}` < `${b.make}\t${b.model}` ? -1 : 1)),
);

const namesAnywhere = remembered((index, { make, all }: NameList): NameCount[] =>
  make === undefined
    ? index.catalogue.countMakes(countModels(index), all)
    : index.catalogue.countModels(make, countModels(index), all),
);

/** Each name with what a search for it finds at each yard, by the yard's code. */
const namesAtYards = remembered((index, list: NameList) =>
  namesAnywhere(index, list).map((item) => {
    const query =
      list.make === undefined ? { make: item.name } : { make: list.make, model: item.name };
    const counts = item.count > 0 ? countAtYards(planFor(index, select(index, query))) : [];
    return { item, counts: Uint32Array.from(counts) };
  }),
);

export function listNames(
  index: InventoryIndex,
  { make, all, yard_ids }: NameList & { yard_ids?: string[] },
): NameCount[] {
  const yards = selectYards(index, { yard_ids });
  if (!yards) return namesAnywhere(index, { make, all });
  return namesAtYards(index, { make, all }).flatMap(({ item, counts }) => {
    let count = 0;
    if (counts.length > 0) for (const { code } of yards) count += counts[code] as number;
    return count > 0 || (all && item.in_catalogue) ? { ...item, count } : [];
  });
}

const suggesterOf = perVersion((index) => createSuggester(index.catalogue, countModels(index)));

export const suggestSearches = (index: InventoryIndex, text: string): Suggestion[] =>
  suggesterOf(index)(text);
