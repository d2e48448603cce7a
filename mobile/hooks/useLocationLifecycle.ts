import { useEffect } from 'react';
import { onForeground } from '@/services/foreground';
import { followDevice } from '@/store/locating';

/** Mounted once, at the root: "my location" follows the phone at launch and on each return. */
export function useLocationLifecycle(): void {
  useEffect(() => {
    void followDevice();
    return onForeground(() => void followDevice());
  }, []);
}
