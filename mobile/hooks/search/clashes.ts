import type { Suggestion } from '@junkyard/contract';
import { queryClient } from '@/services/queryClient';
import { valuesNotOffered } from '@/utils/search/attributeOptions';
import type { FormVehicles } from '@/utils/search/formVehicles';
import { wasSoldIn } from '@/utils/search/generations';
import { keptFromForm, withTyped } from '@/utils/search/typedChoices';
import type { VehicleChoice } from '@/utils/search/vehicleChoice';
import { attributeOptionsQuery } from './attributeOptionsQuery';
import { generationsQuery } from './useGenerations';

async function wasNeverBuilt(choice: VehicleChoice): Promise<boolean> {
  const { make, model, attributes } = choice;
  const [generations, options] = await Promise.all([
    model === null ? [] : queryClient.fetchQuery(generationsQuery(make, model)),
    Object.keys(attributes).length > 0 && queryClient.fetchQuery(attributeOptionsQuery(choice)),
  ]);
  if (!wasSoldIn(generations, choice)) return true;
  return options && valuesNotOffered(attributes, options).length > 0;
}

/**
 * Whether the text and what it keeps from the form may find nothing together, as when "tahoe"
 * meets the coupe of an earlier search. It is so too when the server cannot say.
 */
export async function clashes(form: FormVehicles, suggestion: Suggestion): Promise<boolean> {
  if (keptFromForm(form, suggestion).length === 0) return false;
  const changed = withTyped(form, suggestion).filter((each) => !form.vehicles.includes(each));
  const verdicts = await Promise.all(changed.map(wasNeverBuilt)).catch(() => [true]);
  return verdicts.includes(true);
}
