import type { Suggestion } from '@junkyard/contract';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { queryClient } from '@/services/queryClient';
import { getSuggestions } from '@/services/repositories/catalogue';
import {
  replaceVehicle,
  type FormVehicles,
  type VehicleChoices,
} from '@/utils/search/formVehicles';
import { describeUnused, withTyped } from '@/utils/search/typedChoices';
import { ANY_VEHICLE, changeChoice, type VehicleChoice } from '@/utils/search/vehicleChoice';
import { clashes } from './clashes';

const TYPING_PAUSE_MS = 120;

interface Settled {
  vehicles: VehicleChoices;
  unused: string[];
}

export interface TypedSearch {
  form: FormVehicles;
  text: string;
  setText: (text: string) => void;
  /** Undefined while there is no text, or no answer to it yet. */
  suggestions: Suggestion[] | undefined;
  failure: Error | null;
  retry: () => void;
  /** The text could not be settled, so the user has to choose a suggestion. */
  asking: boolean;
  /** What the text that last filled the form left out. */
  unused: string[];
  take: (vehicles: VehicleChoices, suggestion: Suggestion) => void;
  /** Changes the open vehicle. It is later than any text in the box, so it wins. */
  pick: (change: Partial<VehicleChoice>) => void;
  /** Moves any text into the fields. Null if it is in doubt, or changes before the answer. */
  settle: () => Promise<Settled | null>;
  /** Whether `settle` is waiting. */
  reading: boolean;
}

function suggestionsFor(text: string) {
  return queryOptions({
    queryKey: ['suggest', text],
    queryFn: () => getSuggestions(text),
    refetchOnReconnect: true,
  });
}

function withPicks(
  { vehicles, openIndex }: FormVehicles,
  picks: readonly Partial<VehicleChoice>[],
): VehicleChoices {
  const index = openIndex ?? 0;
  return replaceVehicle(
    vehicles,
    index,
    picks.reduce(changeChoice, vehicles[index] ?? ANY_VEHICLE),
  );
}

/** The typed box of a form, and the order of its text and the form's pickers. */
export function useTypedSearch(
  form: FormVehicles,
  setVehicles: (vehicles: VehicleChoices) => void,
): TypedSearch {
  const [{ text, asking, unused }, setBox] = useState({
    text: '',
    asking: false,
    unused: [] as string[],
  });
  const [readings, setReadings] = useState(0);
  const typed = text.trim();
  const paused = useDebounced(typed, TYPING_PAUSE_MS);
  const active = typed !== '' && paused !== '';
  const { data, error, refetch } = useQuery({
    ...suggestionsFor(paused),
    enabled: active,
    placeholderData: active ? keepPreviousData : undefined,
  });

  // An answer meets the form as it is by then, and the picks made since the text was typed.
  const latest = useRef({ form, typed, picks: [] as Partial<VehicleChoice>[] });
  useLayoutEffect(() => {
    latest.current.form = form;
  });

  const setText = (next: string, left: string[] = []): void => {
    Object.assign(latest.current, { typed: next.trim(), picks: [] });
    setBox({ text: next, asking: false, unused: left });
  };

  const take = (vehicles: VehicleChoices, suggestion: Suggestion): void => {
    setVehicles(vehicles);
    setText('', describeUnused(suggestion));
    Keyboard.dismiss();
  };

  const settle = async (): Promise<Settled | null> => {
    if (typed === '') return { vehicles: form.vehicles, unused: [] };
    setReadings((count) => count + 1);
    // A failure shows under the field, which reads the same query.
    const [best] = await queryClient.fetchQuery(suggestionsFor(typed)).catch(() => []);
    const sure = best?.confident && !(await clashes(latest.current.form, best));
    setReadings((count) => count - 1);
    const now = latest.current;
    if (now.typed !== typed) return null;
    if (!sure) {
      setBox((box) => ({ ...box, asking: true }));
      return null;
    }
    const vehicles = withPicks({ ...now.form, vehicles: withTyped(now.form, best) }, now.picks);
    take(vehicles, best);
    return { vehicles, unused: describeUnused(best) };
  };

  const pick = (change: Partial<VehicleChoice>): void => {
    setVehicles(withPicks(form, [change]));
    if (typed === '' || 'make' in change || 'model' in change) return setText('');
    latest.current.picks.push(change);
    void settle();
  };

  return {
    form,
    text,
    setText: (next) => setText(next),
    suggestions: active ? data : undefined,
    failure: active ? error : null,
    retry: () => void refetch(),
    asking,
    unused,
    take,
    pick,
    settle,
    reading: readings > 0,
  };
}
