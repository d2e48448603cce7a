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

/** For each listed name, what a search for it finds at each yard. */
const namesAtYards = remembered((index, make: string | null) => {
  const counts = namesAnywhere(index, { make: make ?? undefined }).map(({ name }) => {
    const query = make === null ? { make: name } : { make, model: name };
    return [name, Uint32Array.from(countAtYards(planFor(index, select(index, query))))] as const;
  });
  return new Map(counts);
});

export function listNames(
  index: InventoryIndex,
  { make, all, yard_ids }: NameList & { yard_ids?: string[] },
): NameCount[] {
  const names = namesAnywhere(index, { make, all });
  const yards = selectYards(index, { yard_ids });
  if (!yards) return names;
  const atYards = namesAtYards(index, make ?? null);
  return names.flatMap((item) => {
    const counts = atYards.get(item.name);
    let count = 0;
    if (counts) for (const { code } of yards) count += counts[code] as number;
    return count > 0 || (all && item.in_catalogue) ? { ...item, count } : [];
  });
}

const suggesterOf = perVersion((index) => createSuggester(index.catalogue, countModels(index)));

export const suggestSearches = (index: InventoryIndex, text: string): Suggestion[] =>
  suggesterOf(index)(text);
