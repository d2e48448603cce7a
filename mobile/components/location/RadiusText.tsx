import type { ReactNode } from 'react';
import { useLiveRadius } from '@/store/location/liveRadius';

export interface RadiusTextProps {
  describe: (km: number) => string;
}

/** Words that follow the slider, to go inside a text. */
export function RadiusText({ describe }: RadiusTextProps): ReactNode {
  return useLiveRadius(({ km }) => describe(km));
}
