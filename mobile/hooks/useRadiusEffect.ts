import { useLayoutEffect } from 'react';
import { useLiveRadius } from '@/store/liveRadius';

/**
 * Calls `show` after each render and at each stop of the slider, which then needs no render.
 * For the web, where even the smallest render walks down from the root and takes half a frame.
 */
export function useRadiusEffect(show: (km: number) => void): void {
  useLayoutEffect(() => {
    show(useLiveRadius.getState().km);
    return useLiveRadius.subscribe(({ km }) => show(km));
  });
}
