import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useLiveRadius } from '@/store/liveRadius';

/**
 * What `select` makes of the live radius. A change is rendered at low priority, between frames,
 * so that pins and rows never hold up the slider.
 */
export function useTrailingRadius<Value>(select: (km: number) => Value): Value {
  const [, setRenders] = useState(0);
  const renderedKm = useLiveRadius.getState().km;
  const follow = useEffectEvent((km: number, beforeKm: number) => {
    if (select(km) !== select(beforeKm)) startTransition(() => setRenders((count) => count + 1));
  });
  // The radius may move between a render and its commit.
  useEffect(() => follow(useLiveRadius.getState().km, renderedKm), [renderedKm]);
  useEffect(() => useLiveRadius.subscribe(({ km }, before) => follow(km, before.km)), []);
  return select(renderedKm);
}
