import type { Place } from '@junkyard/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlaceSuggestions, type PlaceSuggestions } from './usePlaceSuggestions';

export interface PlaceFinding extends PlaceSuggestions {
  text: string;
  setText: (text: string) => void;
  pick: (place: Place) => void;
  /** Takes the best place for the whole text, once that is known. With none, it says so. */
  submit: (onFound?: () => void) => void;
}

export function usePlaceFinding(onPick: (place: Place) => void): PlaceFinding {
  const [text, setText] = useState('');
  const [submission, setSubmission] = useState<{ onFound?: () => void } | null>(null);
  const suggestions = usePlaceSuggestions(text, submission !== null);
  const { status, places } = suggestions;

  const edit = (typed: string): void => {
    setSubmission(null);
    setText(typed);
  };
  const pick = (place: Place): void => {
    Keyboard.dismiss();
    edit('');
    onPick(place);
  };
  const takeBest = useEffectEvent(() => {
    if (places[0]) pick(places[0]);
    submission?.onFound?.();
  });
  useEffect(() => {
    if (submission && status === 'found') takeBest();
  }, [submission, status]);

  return {
    ...suggestions,
    text,
    setText: edit,
    pick,
    submit: (onFound) => setSubmission({ onFound }),
  };
}
