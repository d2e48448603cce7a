import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useLiveRadius } from '@/store/location/liveRadius';

export interface RadiusPathProps {
  /** Gives the path's data. */
  trace: (km: number) => string;
  fill: string;
  fillOpacity: number;
  stroke: string;
  strokeWidth: number;
}

/** A shape that follows the slider. */
export function RadiusPath({ trace, ...paint }: RadiusPathProps): ReactElement {
  return <Path testID="radius-circle" d={trace(useLiveRadius(({ km }) => km))} {...paint} />;
}
