import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * For a modal, when another screen opens over its own. Android drops the dialog and tells nobody,
 * so one that stayed mounted would never show again.
 */
export function useCloseWhenCovered(close: () => void): void {
  const focused = useIsFocused();
  const onCovered = useEffectEvent(close);
  useEffect(() => {
    if (!focused) onCovered();
  }, [focused]);
}
