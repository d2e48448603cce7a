import { findMyCar, type MyCar } from '@/utils/myCars/myCar';
import {
  describeChoice,
  describeDetails,
  nameChoice,
  type VehicleChoice,
} from '@/utils/search/vehicleChoice';

/** For each searched vehicle, the shortest name that tells it from the others: "Civic". */
export function shortNames(choices: readonly VehicleChoice[], myCars: readonly MyCar[]): string[] {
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
