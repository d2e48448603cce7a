import type { Suggestion } from '@junkyard/contract';
import { useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { fillSearchForm, useSearchFormStore } from '@/store/search/searchFormStore';
import { useYardStore } from '@/store/location/yardStore';
import { mapChoices, withOpenYards, type SearchCriteria } from '@/utils/search/criteria';
import { changeChoice, yearRangeError } from '@/utils/search/vehicleChoice';
import { useStartSearch } from './useStartSearch';
import { useTypedSearch, type TypedSearch } from './useTypedSearch';

interface SearchForm {
  criteria: SearchCriteria;
  typed: TypedSearch;
  scrollRef: RefObject<ScrollView | null>;
  /** Replaces every field, the typed one too, and scrolls up to show them. */
  refill: (criteria: SearchCriteria) => void;
  applySuggestion: (suggestion: Suggestion) => void;
  /** Fills the fields from the typed text. Resolves to false when it names no vehicle. */
  applyTyped: () => Promise<boolean>;
  submit: () => Promise<void>;
  pending: boolean;
  failure: unknown;
}

export function useSearchForm(): SearchForm {
  const yards = useYardStore((state) => state.yards);
  const stored = useSearchFormStore((form) => form.criteria);
  const typed = useTypedSearch();
  const { start, pending, failure } = useStartSearch();
  const scrollRef = useRef<ScrollView>(null);
  const showTop = (): void => scrollRef.current?.scrollTo({ y: 0, animated: false });

  const refill = (next: SearchCriteria): void => {
    fillSearchForm(next);
    typed.setText('');
    Keyboard.dismiss();
    showTop();
  };

  const applySuggestion = ({ make, model, year_from, year_to }: Suggestion): void => {
    const current = useSearchFormStore.getState().criteria;
    refill(
      mapChoices(current, (choice) => changeChoice(choice, { make, model, year_from, year_to })),
    );
  };

  const applyTyped = async (): Promise<boolean> => {
    if (typed.text.trim() === '') return true;
    const best = await typed.best();
    if (best) applySuggestion(best);
    else showTop();
    return best !== undefined;
  };

  // Text left in the field is what the user means; the old fields would waste a search.
  const submit = async (): Promise<void> => {
    if (!(await applyTyped())) return;
    const submitted = withOpenYards(useSearchFormStore.getState().criteria, yards);
    if (yearRangeError(submitted.vehicles[0]) === null)
      start({ kind: 'search', criteria: submitted });
  };

  return {
    criteria: withOpenYards(stored, yards),
    typed,
    scrollRef,
    refill,
    applySuggestion,
    applyTyped,
    submit,
    pending: pending || typed.reading,
    failure,
  };
}
