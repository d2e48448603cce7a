import {
  MAX_CHOICES,
  suggestedVehicles,
  type SuggestedVehicle,
  type Suggestion,
} from '@junkyard/contract';
import { atLeastOne, replaceVehicle, type FormVehicles, type VehicleChoices } from './formVehicles';
import {
  ANY_VEHICLE,
  changeChoice,
  describeDetails,
  describeYears,
  type VehicleChoice,
} from './vehicleChoice';

/** Text changes only the fields that it names. The two years are one field. */
function withNamed(choice: VehicleChoice, named: SuggestedVehicle): VehicleChoice {
  const { make, model, year_from, year_to, attributes, vin_prefix } = named;
  return changeChoice(choice, {
    attributes,
    ...(make !== null && { make }),
    ...(model !== null && { model }),
    ...(describeYears(named) !== null && { year_from, year_to }),
    // A VIN's beginning names a maker and a model, even where the server could not say which.
    ...(vin_prefix !== null && { make, model, vin_prefix }),
  });
}

/** What the text alone asks for. */
export function typedChoices(suggestion: Suggestion): VehicleChoices {
  return atLeastOne(suggestedVehicles(suggestion).map((named) => withNamed(ANY_VEHICLE, named)));
}

/** The text goes into the open vehicle. With none open, or no room, it takes the place of all. */
export function withTyped(
  { vehicles, openIndex }: FormVehicles,
  suggestion: Suggestion,
): VehicleChoices {
  if (openIndex === null) return typedChoices(suggestion);
  const open = vehicles[openIndex] ?? ANY_VEHICLE;
  const changed = suggestedVehicles(suggestion).map((named) => withNamed(open, named));
  const all = replaceVehicle(vehicles, openIndex, ...changed);
  return all.length <= MAX_CHOICES ? all : typedChoices(suggestion);
}

function phrases(choice: VehicleChoice): (string | null)[] {
  return [describeYears(choice), choice.make, choice.model, ...describeDetails(choice)];
}

/** What the open vehicle would add to the text, such as its years. */
export function keptFromForm(
  { vehicles, openIndex }: FormVehicles,
  suggestion: Suggestion,
): string[] {
  const open = vehicles[openIndex ?? -1] ?? ANY_VEHICLE;
  const kept = suggestedVehicles(suggestion).flatMap((named) => {
    const typed = phrases(withNamed(ANY_VEHICLE, named));
    return phrases(withNamed(open, named)).filter((phrase) => !typed.includes(phrase));
  });
  return [...new Set(kept)].filter((phrase) => phrase !== null);
}

/** The words that are no part of the search, and why. Empty when every word was used. */
export function describeUnused({ unused, notes }: Suggestion): string[] {
  return [...(unused.length > 0 ? [`Not used: ${unused.join(' ')}`] : []), ...notes];
}
