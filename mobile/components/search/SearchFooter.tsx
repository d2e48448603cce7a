import type { ReactElement } from 'react';
import { SearchesLeftBadge } from '@/components/limits/SearchesLeftBadge';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FailureView } from '@/components/ui/FailureView';
import type { SearchForm } from '@/hooks/search/useSearchForm';
import { distinctVehicles } from '@/utils/search/formVehicles';

interface SearchFooterProps {
  form: SearchForm;
}

export function SearchFooter({ form }: SearchFooterProps): ReactElement {
  const { failure, yearsReversed, submit } = form;
  // Text in the box may yet change the vehicles and their years.
  const typing = form.typed.text !== '';
  const count = distinctVehicles(form.criteria.vehicles).length;
  return (
    <>
      {failure ? <FailureView compact failure={failure} onRetry={submit} /> : null}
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
        note={count > 1 && !typing ? `${count} vehicles at once` : undefined}
        busy={form.pending}
        disabled={yearsReversed && !typing}
        onPress={submit}
      />
    </>
  );
}
