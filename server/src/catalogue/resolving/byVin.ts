import type { DecodedVin } from '../../vin';
import { fitsYear, yearsOff, type Model } from '../data/entries';
import { storedEntries } from '../searching/storedNames';

/** Whether a VIN could say more than the yard did: no model, several, a family, or one that hides. */
export function isOpen([model, another]: readonly Model[]): boolean {
  return !model || !!another || model.variants.length > 0 || model.hides.length > 0;
}

/** Some yards file every Outback as a Legacy. Where the VIN's start shows that, it counts as both. */
export function withHiddenModel(
  models: readonly Model[],
  vin: string,
  year: number | null,
): readonly Model[] {
  const [listed, another] = models;
  if (!listed || another) return models;
  const hidden = listed.hides.find((each) => each.vin.test(vin) && fitsYear(each.model, year));
  return hidden ? [listed, hidden.model] : models;
}

function covers(listed: Model, decoded: Model): boolean {
  return [decoded, decoded.family].some(
    (each) => each && (listed.same.has(each) || listed.hides.some(({ model }) => model === each)),
  );
}

/**
 * The VIN's model, where it is one of those that the yard's name leaves open, and otherwise null.
 * A VIN never overrules a name: it may be the one that was mistyped.
 */
export function settleByVin(listed: readonly Model[], decoded: DecodedVin): Model[] | null {
  const { models } = storedEntries(decoded.make ?? '', decoded.model ?? '');
  const [model, another] = models;
  if (!model || another) return null;
  if (listed.length && !listed.some((each) => covers(each, model))) return null;
  // The owner of a 1995 C/K 1500 that was listed as a Silverado still searches for a Silverado.
  return [model, ...listed.filter((each) => each.wasTrim && yearsOff(each, decoded.year) > 0)];
}
