import { MAX_TYPED_LENGTH, type Place } from '@junkyard/contract';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FailureView } from '@/components/ui/FailureView';
import { OptionRow } from '@/components/ui/OptionRow';
import { StatusView } from '@/components/ui/StatusView';
import { TextField } from '@/components/ui/TextField';
import { usePlaceSuggestions } from '@/hooks/location/usePlaceSuggestions';

/** A browser scrolls the whole page to a field that takes the focus while still below the screen. */
const SHEET_OPENING_MS = 450;

interface PlaceFinderProps {
  autoFocus: boolean;
  onPick: (place: Place) => void;
  /** Shown below the field until there are suggestions to show. */
  children: ReactNode;
}

export function PlaceFinder({ autoFocus, onPick, children }: PlaceFinderProps): ReactElement {
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const { status, places, failure, retry } = usePlaceSuggestions(text);

  const field = useRef<TextInput>(null);
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => field.current?.focus(), SHEET_OPENING_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  const pick = (place: Place): void => {
    Keyboard.dismiss();
    setText('');
    onPick(place);
  };

  // Return takes the best place for the whole text, so it waits for that answer.
  const takeBest = useEffectEvent(() => {
    setSubmitted(false);
    if (places[0]) pick(places[0]);
  });
  useEffect(() => {
    if (submitted && status !== 'searching') takeBest();
  }, [submitted, status]);

  return (
    <>
      <TextField
        label="City or postcode"
        icon="search"
        placeholder="Such as Sacramento or 95814"
        value={text}
        onChangeText={(typed) => {
          setSubmitted(false);
          setText(typed);
        }}
        onSubmitEditing={() => setSubmitted(true)}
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
          detail="Check the spelling, or try a ZIP code, a Canadian postcode or a larger town nearby."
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
