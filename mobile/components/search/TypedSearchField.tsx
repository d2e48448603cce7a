import { MAX_TYPED_LENGTH, type Suggestion } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FailureView } from '@/components/ui/FailureView';
import { OptionRow } from '@/components/ui/OptionRow';
import { TextField } from '@/components/ui/TextField';
import type { TypedSearch } from '@/hooks/search/useTypedSearch';

interface TypedSearchFieldProps {
  typed: TypedSearch;
  onPick: (suggestion: Suggestion) => void;
  onEnter: () => void;
}

const NOT_UNDERSTOOD = 'No vehicle goes by that name. Check it, or clear it and use the pickers.';

export function TypedSearchField({ typed, onPick, onEnter }: TypedSearchFieldProps): ReactElement {
  const { text, setText, suggestions, failure, retry } = typed;
  return (
    <>
      <TextField
        label="Type a car or paste a VIN"
        icon="search-outline"
        placeholder="98 civic, 99-06 silverado"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_TYPED_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={onEnter}
        error={suggestions?.length === 0 ? NOT_UNDERSTOOD : null}
      />
      {failure && <FailureView compact failure={failure} onRetry={retry} />}
      {suggestions && suggestions.length > 0 && (
        <View role="group" aria-label="Suggestions" aria-live="polite">
          {suggestions.map((suggestion) => (
            <OptionRow
              key={suggestion.label}
              icon="car-outline"
              label={suggestion.label}
              onPress={() => onPick(suggestion)}
            />
          ))}
        </View>
      )}
    </>
  );
}
