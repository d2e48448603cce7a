import { useEffect } from 'react';
import { onForeground } from '@/services/foreground';
import { followDevice } from '@/store/location/locating';

/** While the location is on show, it follows the phone: at once, and on each return to the app. */
export function useLocationLifecycle(): void {
  useEffect(() => {
    void followDevice();
    return onForeground(() => void followDevice());
  }, []);
}
