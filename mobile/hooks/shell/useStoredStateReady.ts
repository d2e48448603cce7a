import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';
import '@/store/allStored';
import { syncStoredState } from '@/store/persistence';

/** True once storage has answered. Reads and writes that failed are tried again on foreground. */
export function useStoredStateReady(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void syncStoredState().then(() => setReady(true));
    return onForeground(() => void syncStoredState());
  }, []);
  return ready;
}
