import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { keepVehicle } from '@/hooks/myCars/keepVehicle';
import { showToast } from '@/services/toast';
import { useYardStore } from '@/store/location/yardStore';
import {
  changeSearchForm,
  onSearchFormFilled,
  useSearchFormStore,
} from '@/store/search/searchFormStore';
import { withOpenYards, type SearchCriteria } from '@/utils/search/criteria';
import {
  distinctVehicles,
  hasRoomForVehicle,
  replaceVehicle,
  type VehicleChoices,
} from '@/utils/search/formVehicles';
import { ANY_VEHICLE, yearRangeError } from '@/utils/search/vehicleChoice';
import { useStartSearch } from './useStartSearch';
import { useTypedSearch, type TypedSearch } from './useTypedSearch';

export interface SearchForm {
  criteria: SearchCriteria;
  typed: TypedSearch;
  scrollRef: RefObject<ScrollView | null>;
  /** How often the form has started over. As a key, it folds what was unfolded. */
  fills: number;
  /** Shows the fields of one vehicle among several, or of none. */
  openVehicle: (index: number | null) => void;
  addVehicle: () => void;
  removeVehicle: (index: number) => void;
  keepOpenVehicle: () => void;
  yearsReversed: boolean;
  submit: () => void;
  pending: boolean;
  failure: unknown;
}

const hasReversedYears = (vehicles: VehicleChoices): boolean =>
  vehicles.some((choice) => yearRangeError(choice) !== null);

export function useSearchForm(): SearchForm {
  const yards = useYardStore((state) => state.yards);
  const stored = useSearchFormStore((form) => form.criteria);
  const { vehicles } = stored;
  const [opened, openVehicle] = useState<number | null>(null);
  const openIndex = vehicles.length === 1 ? 0 : opened;
  const typed = useTypedSearch({ vehicles, openIndex }, (changed) => {
    changeSearchForm({ vehicles: changed });
    if (changed.length !== vehicles.length) openVehicle(null);
  });
  const { start, pending, failure } = useStartSearch();
  const scrollRef = useRef<ScrollView>(null);
  const showTop = (): void => scrollRef.current?.scrollTo({ y: 0, animated: false });

  const [fills, setFills] = useState(0);
  const startOver = useEffectEvent(() => {
    typed.setText('');
    openVehicle(null);
    Keyboard.dismiss();
    setFills((count) => count + 1);
  });
  useEffect(() => onSearchFormFilled(() => startOver()), []);

  // A screen that is behind another cannot be scrolled in a browser.
  const focused = useIsFocused();
  const shownFills = useRef(0);
  useEffect(() => {
    if (!focused || shownFills.current === fills) return;
    shownFills.current = fills;
    showTop();
  }, [focused, fills]);

  // Text left in the box is what the user means, so each action waits for it to fill the fields.
  const afterText = (action: (settled: VehicleChoices, unused: string[]) => void) => (): void =>
    void typed
      .settle()
      .then((settled) => (settled ? action(settled.vehicles, settled.unused) : showTop()));

  const submit = afterText((settled, unused) => {
    if (hasReversedYears(settled)) return;
    changeSearchForm({ vehicles: distinctVehicles(settled) });
    openVehicle(null);
    if (unused.length > 0) showToast(unused.join('. '));
    start({
      kind: 'search',
      criteria: withOpenYards(useSearchFormStore.getState().criteria, yards),
    });
  });

  const addVehicle = afterText((settled) => {
    if (!hasRoomForVehicle(settled)) return;
    const chosen = distinctVehicles(settled);
    changeSearchForm({ vehicles: [...chosen, ANY_VEHICLE] });
    openVehicle(chosen.length);
  });

  return {
    criteria: withOpenYards(stored, yards),
    typed,
    scrollRef,
    fills,
    openVehicle,
    addVehicle,
    removeVehicle(index) {
      changeSearchForm({ vehicles: replaceVehicle(vehicles, index) });
      openVehicle(null);
    },
    keepOpenVehicle: afterText((settled) => keepVehicle(settled[openIndex ?? 0] ?? settled[0])),
    yearsReversed: hasReversedYears(vehicles),
    submit,
    pending: pending || typed.reading,
    failure,
  };
}
