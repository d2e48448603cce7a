import { useLayoutEffect } from 'react';
import { useLiveRadius } from '@/store/location/liveRadius';
import { useIsInFront } from '@/hooks/shell/useIsInFront';

/**
 * Calls `show` after each render and at each stop of the slider, which then needs no render.
 * For the web, where even the smallest render walks down from the root and takes half a frame.
 */
export function useRadiusEffect(show: (km: number) => void): void {
  const isInFront = useIsInFront();
  useLayoutEffect(() => {
    show(useLiveRadius.getState().km);
    if (isInFront) return useLiveRadius.subscribe(({ km }) => show(km));
  });
}
