import {
  compareValues,
  mapAttributes,
  namedValues,
  type AttributeName,
  type AttributeOptions,
  type AttributeValue,
  type ChoiceQuery,
} from '@junkyard/contract';
import { offeredAttributes } from '../../vin';
import type { InventoryIndex } from '../index/inventoryIndex';
import { namesOf } from './choices';
import { countValues, groupAlike } from './facets';
import { planFor } from './plan';
import { remembered } from './remembered';
import { select } from './selection';

type Offer = Partial<Record<AttributeName, readonly AttributeValue[]>>;

/** What the VIN table says that each model of a choice was built with. */
function builtWith({ catalogue }: InventoryIndex, choice: ChoiceQuery): Offer[] {
  return namesOf(choice).map(({ make, model, year_from, year_to }) => {
    const matches = make || model ? catalogue.matcher(make, model) : () => true;
    return offeredAttributes((...names) => Boolean(matches(...names)), { year_from, year_to });
  });
}

/**
 * The values that a vehicle comes in: those it was built with and those it is listed with, so that
 * an alert can be set for one that no yard has. Of what no VIN tells, such as color, any will do.
 */
export const attributeOptions = remembered((index, choice: ChoiceQuery): AttributeOptions => {
  const offers = builtWith(index, choice);
  const groups = groupAlike(planFor(index, select(index, choice)));
  return mapAttributes((name) => {
    const listed = countValues(index, groups, name).flatMap(({ value }) => value ?? []);
    const built = offers.flatMap((offer) => offer[name] ?? namedValues(name) ?? []);
    return [...new Set([...built, ...listed])].sort((first, second) =>
      compareValues(name, first, second),
    );
  }) as AttributeOptions;
});
