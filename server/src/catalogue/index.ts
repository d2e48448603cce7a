import type { NameCount } from '@junkyard/contract';
import { entryOf } from '../collections';
import { decodeVin, type DecodedVin } from '../vin';
import { aliasRewriter, checkAlias, resolveQuery, type Alias } from './resolving/aliases';
import { catalogueData } from './data/loaded';
import { UNKNOWN_NAME, type Make, type Model, type YearSpan } from './data/entries';
import { isOpen, settleByVin, withHiddenModel } from './resolving/byVin';
import { listingMemo } from './resolving/listingMemo';
import { createMatcher, type NameMatcher } from './searching/matcher';
import { compareNames, countMakes, countModels, type ModelCount } from './searching/pickers';
import { resolveNames, type Resolution } from './resolving/resolver';
import { joinNames } from './searching/storedNames';
import { makesOfVin, yearOfVin } from './vin';

export { UNKNOWN_NAME } from './data/entries';
export { AliasError, aliasRewriter, type Alias } from './resolving/aliases';
export { foldColor } from './colors';
export type { NameMatcher } from './searching/matcher';
export type { ModelCount } from './searching/pickers';
export { nameKey } from './text/tokens';
export { catalogueVersion } from './data/version';
export { cleanVin, makesOfVin, yearOfVin } from './vin';

type Text = string | null | undefined;

export interface Listing {
  make?: Text;
  model?: Text;
  year?: number | null;
  /** As `cleanVin` gives it. */
  vin?: Text;
}

export interface ResolvedListing {
  make: string;
  model: string;
  trim: string | null;
  /** False for a name that is kept as listed. A missing name is not an unrecognised one. */
  recognised: boolean;
}

export interface ResolvedSearch {
  make: string | null;
  model: string | null;
  recognised: boolean;
}

export interface CatalogueModel {
  name: string;
  /** Set for a variant. */
  family: string | null;
  years: readonly YearSpan[];
}

export interface Catalogue {
  /** The names to store for a yard's row. */
  resolveListing(listing: Listing): ResolvedListing;
  /** The same for a user's words, which are not remembered. */
  resolveTyped(text: string, year: number | null): ResolvedListing;
  /** The catalogue's names for a query. Unknown names come back as typed. */
  resolveSearch(make?: Text, model?: Text): ResolvedSearch;
  /** Tests stored names against a query in any spelling. */
  matcher(make?: Text, model?: Text): NameMatcher;
  makes(): string[];
  models(make: string): CatalogueModel[];
  /** The listed makes (with `all`, the catalogue's too), each with what a search finds. */
  countMakes(inventory: readonly ModelCount[], all?: boolean): NameCount[];
  countModels(make: string, inventory: readonly ModelCount[], all?: boolean): NameCount[];
  /** The alias with its target in the catalogue's names. Throws an `AliasError`. */
  checkAlias(alias: Alias): Alias;
}

function namesOf(found: Resolution, vinMakes: readonly Make[]): ResolvedSearch {
  const { makes, models, makeText, modelText } = found;
  if (models.length) {
    const make = joinNames(models.map((model) => model.make));
    return { make, model: joinNames(models), recognised: true };
  }
  const vinMake = vinMakes.length === 1 ? vinMakes[0] : undefined;
  const listedMake = makes.find((make) => vinMakes.includes(make)) ?? makes.at(-1);
  const make = listedMake?.name ?? (makeText || vinMake?.name) ?? null;
  return { make, model: modelText || null, recognised: !modelText };
}

function namesToStore(found: Resolution, vinMakes: readonly Make[]): ResolvedListing {
  const { make, model, recognised } = namesOf(found, vinMakes);
  return { make: make ?? UNKNOWN_NAME, model: model ?? UNKNOWN_NAME, trim: found.trim, recognised };
}

/** The data files are read once per process, so a catalogue for new aliases is cheap. */
export function loadCatalogue(aliases: readonly Alias[] = []): Catalogue {
  const rewrite = aliasRewriter(aliases);
  const query = (make: Text, model: Text): Resolution =>
    resolveQuery(...rewrite(make ?? '', model ?? ''));
  const matcher = (make: Text, model?: Text): NameMatcher =>
    createMatcher(query(make, model), make ?? '', model ?? '');
  const resolveListed = listingMemo((make, model, clues) => {
    const found = resolveNames(...rewrite(make, model), clues);
    const withModels = (models: readonly Model[]): ResolvedListing =>
      namesToStore({ ...found, models }, clues.vinMakes);
    const names = withModels(found.models);
    if (!isOpen(found.models)) return () => names;

    const settled = new Map<DecodedVin, ResolvedListing | null>();
    const settle = (decoded: DecodedVin): ResolvedListing | null => {
      const models = settleByVin(found.models, decoded);
      return models && withModels(models);
    };
    return (vin: string | null) => {
      if (!vin) return names;
      const decoded = decodeVin(vin, { make: names.make, year: clues.year });
      const byVin = decoded && entryOf(settled, decoded, () => settle(decoded));
      if (byVin && byVin.model !== names.model) return byVin;
      const models = withHiddenModel(found.models, vin, clues.year);
      return models === found.models ? names : withModels(models);
    };
  });

  return {
    resolveListing({ make, model, year, vin = null }) {
      const clues = { year: year ?? yearOfVin(vin), vinMakes: makesOfVin(vin) };
      return resolveListed(make ?? '', model ?? '', clues)(vin);
    },
    resolveTyped: (text, year) =>
      namesToStore(resolveNames(...rewrite('', text), { year, vinMakes: [] }), []),
    resolveSearch(make, model) {
      const found = query(make, model);
      const names = namesOf(found, []);
      const isUnknownMake = found.makeText !== '' && !found.makes.length && !found.models.length;
      return { ...names, recognised: names.recognised && !isUnknownMake };
    },
    matcher,
    makes: () =>
      catalogueData()
        .makes.map(({ name }) => name)
        .sort(compareNames),
    models: (make) =>
      query(make, null)
        .makes.flatMap(({ models }) => models)
        .map(({ name, family, years }) => ({ name, family: family?.name ?? null, years }))
        .sort((a, b) => compareNames(a.name, b.name)),
    countMakes: (inventory, all = false) => countMakes(inventory, all, matcher),
    countModels: (make, inventory, all = false) =>
      countModels({ name: make, entries: query(make, null).makes }, inventory, all, matcher),
    checkAlias,
  };
}
