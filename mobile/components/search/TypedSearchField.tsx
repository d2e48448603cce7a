import { MAX_TYPED_LENGTH } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FailureView } from '@/components/ui/FailureView';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import type { TypedSearch } from '@/hooks/search/useTypedSearch';
import { SuggestionList } from './SuggestionList';

interface TypedSearchFieldProps {
  typed: TypedSearch;
  placeholder: string;
}

const NOT_UNDERSTOOD = 'No vehicle goes by that name. Check it, or clear it and use the pickers.';

export function TypedSearchField({ typed, placeholder }: TypedSearchFieldProps): ReactElement {
  const { text, setText, suggestions, failure, retry, asking, unused } = typed;
  return (
    <>
      <TextField
        label="Type a car or paste a VIN"
        icon="search-outline"
        placeholder={placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_TYPED_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => void typed.settle()}
        error={suggestions?.length === 0 ? NOT_UNDERSTOOD : null}
      />
      {failure && <FailureView compact failure={failure} onRetry={retry} />}
      {unused.length > 0 && (
        <AppText aria-live="polite" variant="note" color="cautionText">
          {unused.join('\n')}
        </AppText>
      )}
      {suggestions && suggestions.length > 0 && (
        <>
          {asking && (
            <Notice
              tone="caution"
              icon="help-circle-outline"
              title="Which did you mean?"
              text="Choose one below, or change the words."
            />
          )}
          <SuggestionList suggestions={suggestions} form={typed.form} onTake={typed.take} />
        </>
      )}
    </>
  );
}
