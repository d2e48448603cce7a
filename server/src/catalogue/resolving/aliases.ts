import { resolveNames, type Resolution } from './resolver';
import { joinNames } from '../searching/storedNames';
import { isPlaceholder, nameKey } from '../text/tokens';

/** An operator's word on what a yard's spelling means. */
export interface Alias {
  /** Empty for a model's spelling under any make, or none. */
  listedMake: string;
  /** Empty, together with `model`, for a spelling of a make. */
  listedModel: string;
  make: string;
  model: string;
}

export class AliasError extends Error {}

export function resolveQuery(make: string, model: string): Resolution {
  return resolveNames(make, model, { year: null, vinMakes: [] });
}

/** The alias with its target in the catalogue's own names. */
export function checkAlias(alias: Alias): Alias {
  const isForMake = isPlaceholder(alias.listedModel);
  if (isForMake && isPlaceholder(alias.listedMake)) {
    throw new AliasError('An alias needs the make or the model as the yard lists it');
  }
  if (isForMake !== isPlaceholder(alias.model)) {
    throw new AliasError('Give both the listed model and the model that it means, or neither');
  }
  const { makes, models } = resolveQuery(alias.make, alias.model);
  if (!makes.length) throw new AliasError(`The catalogue has no make "${alias.make}"`);
  if (isForMake) return { ...alias, make: joinNames(makes), model: '' };
  if (!models.length) {
    throw new AliasError(`The catalogue has no ${joinNames(makes)} model "${alias.model}"`);
  }
  return { ...alias, make: joinNames(models.map(({ make }) => make)), model: joinNames(models) };
}

type Names = readonly [make: string, model: string];

/** The same for CHEVY + FOO, CHEVROLET + Foo, and no make + CHEVY FOO. */
function spellingKey(...names: Names): string {
  const { makes, makeText, modelText } = resolveQuery(...names);
  return `${makes.length ? joinNames(makes) : nameKey(makeText)}\n${nameKey(modelText)}`;
}

/** Replaces names that an alias covers with its target. Of two for one spelling, the later wins. */
export function aliasRewriter(aliases: readonly Alias[]): (...names: Names) => Names {
  const forMakes = new Map<string, string>();
  for (const { listedMake, make, model } of aliases) {
    if (!model) forMakes.set(nameKey(listedMake), make);
  }
  const makeOf = (listed: string): string =>
    forMakes.size ? (forMakes.get(nameKey(listed)) ?? listed) : listed;
  const forModels = new Map<string, Names>();
  for (const { listedMake, listedModel, make, model } of aliases) {
    if (model) forModels.set(spellingKey(makeOf(listedMake), listedModel), [make, model]);
  }
  return (listedMake, model) => {
    const names = [makeOf(listedMake), model] as const;
    if (!forModels.size) return names;
    return forModels.get(spellingKey(...names)) ?? forModels.get(spellingKey('', model)) ?? names;
  };
}
