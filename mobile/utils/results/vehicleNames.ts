import type { AttributeFilters } from '@junkyard/contract';
import { findMyCar, type MyCar } from '@/utils/myCars/myCar';
import {
  describeChoice,
  describeDetails,
  nameChoice,
  type VehicleChoice,
} from '@/utils/search/vehicleChoice';

/**
 * For each searched vehicle, the shortest name that tells it from the others: "Civic". It follows
 * the vehicle's own filters, so "5.3L" never names a list that holds any engine.
 */
export function shortNames(
  searched: readonly VehicleChoice[],
  ownAttributes: readonly AttributeFilters[],
  myCars: readonly MyCar[],
): string[] {
  const choices = searched.map((choice, index) => ({
    ...choice,
    attributes: ownAttributes[index] ?? choice.attributes,
  }));
  const namings = [
    (choice: VehicleChoice) =>
      findMyCar(myCars, choice)?.name ||
      (choice.model ?? choice.make ?? describeDetails(choice)[0]),
    nameChoice,
  ];
  return choices.map((choice) => {
    const distinct = namings.find((name) =>
      choices.every((other) => other === choice || name(other) !== name(choice)),
    );
    return distinct?.(choice) ?? describeChoice(choice);
  });
}
