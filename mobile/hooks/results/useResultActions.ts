import { router } from 'expo-router';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useYards } from '@/hooks/location/useYards';
import { keepVehicle } from '@/hooks/myCars/keepVehicle';
import { useAlertStore } from '@/store/alerts/alertStore';
import { useMyCarStore } from '@/store/myCars/myCarStore';
import { newAlertHref } from '@/utils/alerts/link';
import { findMyCar } from '@/utils/myCars/myCar';
import { alertOffers } from '@/utils/results/alertOffers';
import { criteriaKey, describeCriteria } from '@/utils/search/criteria';
import { describeChoice, isAnyVehicle } from '@/utils/search/vehicleChoice';
import type { Results } from './useResults';

/** Something that can be done with one of the vehicles on show. */
export interface VehicleAction {
  title: string;
  /** What the user should read before doing it. */
  caveats: string[];
  run: () => void;
}

/** Creates an alert for a vehicle on show, or opens the one that there already is. */
export function useAlertOffers({ list }: Results): (VehicleAction & { exists: boolean })[] {
  const surroundings = {
    place: list.place,
    activeYards: useYards().active,
    unit: useDistanceUnit(),
  };
  const alerts = useAlertStore((state) => state.alerts);
  return alertOffers(list.criteria, list.filters, surroundings).map(({ criteria, caveats }) => {
    const id = alerts.find((one) => criteriaKey(one.criteria) === criteriaKey(criteria))?.id;
    return {
      title: describeCriteria(criteria),
      caveats: id ? [] : caveats,
      exists: id !== undefined,
      run: () =>
        router.push(id ? { pathname: '/alert/[id]', params: { id } } : newAlertHref(criteria)),
    };
  });
}

/** Keeps a vehicle on show among My cars, unless it is there already. */
export function useKeepActions({ shown }: Results): VehicleAction[] {
  const myCars = useMyCarStore((state) => state.cars);
  return shown
    .filter(({ choice }) => !isAnyVehicle(choice) && !findMyCar(myCars, choice))
    .map(({ choice }) => ({
      title: describeChoice(choice),
      caveats: [],
      run: () => keepVehicle(choice),
    }));
}
