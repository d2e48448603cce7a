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

/** The vehicle that the text goes into. With none open, or no room, it takes the place of all. */
function targetOf({ vehicles, openIndex }: FormVehicles, suggestion: Suggestion): number | null {
  const fits = vehicles.length - 1 + suggestedVehicles(suggestion).length <= MAX_CHOICES;
  return fits ? openIndex : null;
}

export function withTyped(form: FormVehicles, suggestion: Suggestion): VehicleChoices {
  const index = targetOf(form, suggestion);
  const open = form.vehicles[index ?? -1] ?? ANY_VEHICLE;
  const changed = suggestedVehicles(suggestion).map((named) => withNamed(open, named));
  return index === null ? atLeastOne(changed) : replaceVehicle(form.vehicles, index, ...changed);
}

function phrases(choice: VehicleChoice): (string | null)[] {
  const related = choice.related ? 'related vehicles' : null;
  return [describeYears(choice), choice.make, choice.model, related, ...describeDetails(choice)];
}

/** What the open vehicle would add to the text, such as its years. */
export function keptFromForm(form: FormVehicles, suggestion: Suggestion): string[] {
  const open = form.vehicles[targetOf(form, suggestion) ?? -1] ?? ANY_VEHICLE;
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
