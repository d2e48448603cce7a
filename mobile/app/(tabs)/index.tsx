import type { ReactElement } from 'react';
import { SearchesLeftBadge } from '@/components/limits/SearchesLeftBadge';
import { LocationBar } from '@/components/location/LocationBar';
import { CriteriaFields } from '@/components/search/CriteriaFields';
import { RecentSearches } from '@/components/search/RecentSearches';
import { TypedSearchField } from '@/components/search/TypedSearchField';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FailureView } from '@/components/ui/FailureView';
import { Panel } from '@/components/ui/Panel';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useSearchForm } from '@/hooks/search/useSearchForm';
import { fillSearchForm } from '@/store/search/searchFormStore';
import { BLANK_CRITERIA, isBlank } from '@/utils/search/criteria';
import { yearRangeError } from '@/utils/search/vehicleChoice';

export default function SearchTab(): ReactElement {
  const form = useSearchForm();
  const submit = (): void => void form.submit();
  const yearsReversed = yearRangeError(form.criteria.vehicles[0]) !== null;
  return (
    <ScreenFrame
      title="Find a donor car"
      scrollRef={form.scrollRef}
      actions={
        !isBlank(form.criteria) && (
          <ActionButton variant="plain" label="Clear" onPress={() => form.refill(BLANK_CRITERIA)} />
        )
      }
      footer={
        <>
          {form.failure ? <FailureView compact failure={form.failure} onRetry={submit} /> : null}
          {yearsReversed && (
            <AppText variant="label" color="dangerText">
              Check the years.
            </AppText>
          )}
          <SearchesLeftBadge />
          <ActionButton
            size="large"
            icon="search"
            label="Search"
            busy={form.pending}
            disabled={yearsReversed}
            onPress={submit}
          />
        </>
      }
    >
      <LocationBar />
      <Panel>
        <TypedSearchField
          typed={form.typed}
          onPick={form.applySuggestion}
          onEnter={() => void form.applyTyped()}
        />
        <CriteriaFields purpose="search" criteria={form.criteria} onChange={fillSearchForm} />
      </Panel>
      <RecentSearches onPick={form.refill} />
    </ScreenFrame>
  );
}
