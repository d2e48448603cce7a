import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDiscardGuard, type DiscardQuestion } from '@/hooks/ui/useDiscardGuard';
import { useTypedSearch, type TypedSearch } from '@/hooks/search/useTypedSearch';
import { saveMyCar } from '@/store/myCars/myCarStore';
import { fillSearchForm, useSearchFormStore } from '@/store/search/searchFormStore';
import type { MyCar } from '@/utils/myCars/myCar';
import { mapChoices } from '@/utils/search/criteria';
import type { VehicleChoices } from '@/utils/search/formVehicles';
import { choiceKey, isAnyVehicle, type VehicleChoice } from '@/utils/search/vehicleChoice';

interface MyCarForm {
  name: string;
  setName: (name: string) => void;
  choice: VehicleChoice;
  typed: TypedSearch;
  /** Why the last Save was refused, until something changes. */
  refusal: string | null;
  save: () => void;
  question: DiscardQuestion | null;
}

const ONE_AT_A_TIME = 'That text names several vehicles. The first is filled in.';

/** Search then shows the car at its top. If it was ticked it stays so, as it now is. */
function followOnSearchForm(before: VehicleChoice, after: VehicleChoice): void {
  if (isAnyVehicle(before)) return;
  const { criteria } = useSearchFormStore.getState();
  fillSearchForm(
    mapChoices(criteria, (each) => (choiceKey(each) === choiceKey(before) ? after : each)),
  );
}

export function useMyCarForm(initial: MyCar): MyCarForm {
  const [name, setName] = useState(initial.name);
  const [choice, setChoice] = useState(initial.choice);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [saved, setSaved] = useState(false);
  const typed = useTypedSearch({ vehicles: [choice], openIndex: 0 }, (vehicles: VehicleChoices) => {
    setChoice(vehicles[0]);
    setRefusal(vehicles.length > 1 ? ONE_AT_A_TIME : null);
  });
  const changed =
    name.trim() !== initial.name ||
    choiceKey(choice) !== choiceKey(initial.choice) ||
    typed.text !== '';
  const question = useDiscardGuard(changed && !saved);

  const save = async (): Promise<void> => {
    const settled = await typed.settle();
    if (!settled) return setRefusal('Choose a suggestion, or clear the typed text.');
    const [chosen, ...others] = settled.vehicles;
    if (others.length > 0) return;
    const refused = saveMyCar({ ...initial, name: name.trim(), choice: chosen });
    setRefusal(refused);
    if (refused !== null) return;
    followOnSearchForm(initial.choice, chosen);
    setSaved(true);
  };

  // In an effect, so that the guard on unsaved changes has let go by then.
  useEffect(() => {
    if (!saved) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [saved]);

  return { name, setName, choice, typed, refusal, save: () => void save(), question };
}
