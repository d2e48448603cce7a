import { MAX_TYPED_LENGTH } from '@junkyard/contract';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FailureView } from '@/components/ui/FailureView';
import { OptionRow } from '@/components/ui/OptionRow';
import { StatusView } from '@/components/ui/StatusView';
import { TextField } from '@/components/ui/TextField';
import type { PlaceFinding } from '@/hooks/location/usePlaceFinding';

/** A browser scrolls the whole page to a field that takes the focus while still below the screen. */
const SHEET_OPENING_MS = 450;

interface PlaceFinderProps {
  autoFocus: boolean;
  finder: PlaceFinding;
  /** Shown below the field until there are suggestions to show. */
  children: ReactNode;
}

export function PlaceFinder({ autoFocus, finder, children }: PlaceFinderProps): ReactElement {
  const { text, setText, submit, pick, status, places, failure, retry } = finder;

  const field = useRef<TextInput>(null);
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => field.current?.focus(), SHEET_OPENING_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <>
      <TextField
        label="City, ZIP or postal code"
        icon="search"
        placeholder="Such as Sacramento or 95814"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submit()}
        ref={field}
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        maxLength={MAX_TYPED_LENGTH}
      />
      {status === 'idle' && children}
      {status === 'failed' && <FailureView compact failure={failure} onRetry={retry} />}
      {status === 'notFound' && (
        <StatusView
          icon="location-outline"
          title="Place not found"
          detail="Check the spelling, or try a ZIP or postal code, or a larger town nearby."
        />
      )}
      {status === 'searching' && places.length === 0 && (
        <AppText color="inkMuted">Looking for places…</AppText>
      )}
      {places.length > 0 && (
        <View role="group" aria-label="Places">
          {places.map((place) => (
            <OptionRow
              key={place.label}
              icon="location-outline"
              label={place.label}
              onPress={() => pick(place)}
            />
          ))}
        </View>
      )}
    </>
  );
}
