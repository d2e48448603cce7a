import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useBrowserLeaveGuard } from './useBrowserLeaveGuard';
import { useCloseWhenCovered } from './useCloseWhenCovered';

export interface DiscardQuestion {
  discard: () => void;
  keep: () => void;
}

/** Holds the screen while it has unsaved changes, and gives the question to put to the user. */
export function useDiscardGuard(unsaved: boolean): DiscardQuestion | null {
  const navigation = useNavigation();
  const [question, setQuestion] = useState<DiscardQuestion | null>(null);
  const keep = (): void => setQuestion(null);
  useCloseWhenCovered(keep);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    setQuestion({
      keep,
      discard() {
        keep();
        navigation.dispatch(action);
      },
    });
  });

  useBrowserLeaveGuard(unsaved);

  return question;
}
