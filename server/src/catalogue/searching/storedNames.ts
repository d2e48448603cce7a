import { once } from '../../once';
import { catalogueData } from '../data/loaded';
import { unique, type Make, type Model } from '../data/entries';

/** Models that nothing tells apart are stored under both names: "S-10 / Sonoma". */
const ALTERNATIVE_JOINER = ' / ';

export function joinNames(entries: readonly (Make | Model)[]): string {
  return unique(entries.map(({ name }) => name)).join(ALTERNATIVE_JOINER);
}

const makesByName = once(() => new Map(catalogueData().makes.map((make) => [make.name, make])));

/** The catalogue's entries for stored names. A name kept as listed has none. */
export function storedEntries(make: string, model: string): { makes: Make[]; models: Model[] } {
  const makes = make.split(ALTERNATIVE_JOINER).flatMap((name) => makesByName().get(name) ?? []);
  const names = model.split(ALTERNATIVE_JOINER);
  const models = makes.flatMap((each) => each.models.filter(({ name }) => names.includes(name)));
  const isWhole = names.every((name) => models.some((each) => each.name === name));
  return { makes, models: isWhole ? models : [] };
}
