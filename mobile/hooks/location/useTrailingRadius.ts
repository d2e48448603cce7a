import { startTransition, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useLiveRadius } from '@/store/location/liveRadius';
import { useIsInFront } from '@/hooks/shell/useIsInFront';

/**
 * What `select` makes of the live radius. A change is rendered at low priority, between frames,
 * so that pins and rows never hold up the slider.
 */
export function useTrailingRadius<Value>(select: (km: number) => Value): Value {
  const [, setRenders] = useState(0);
  const renderedKm = useLiveRadius.getState().km;
  // Not `useEffectEvent`, which React 19.2 never updates inside a `memo` component.
  const latest = useRef(select);
  useLayoutEffect(() => void (latest.current = select));
  const follow = useCallback((km: number, beforeKm: number) => {
    if (latest.current(km) === latest.current(beforeKm)) return;
    startTransition(() => setRenders((count) => count + 1));
  }, []);
  // The radius may move between a render and its commit.
  useEffect(() => follow(useLiveRadius.getState().km, renderedKm), [follow, renderedKm]);
  const isInFront = useIsInFront();
  useEffect(() => {
    if (isInFront) return useLiveRadius.subscribe(({ km }, before) => follow(km, before.km));
  }, [follow, isInFront]);
  return select(renderedKm);
}
