import { slideRadius, useLiveRadius } from '@/store/location/liveRadius';
import { radiusScale, type RadiusScale } from '@/utils/location/radiusSteps';
import { fromKm, speakDistance, type DistanceUnit } from '@/utils/location/units';

const STOPS_A_PAGE = 5;

export const RADIUS_LABEL = 'Search radius';

/** Where a key, a screen reader's action or a button takes the radius. */
function radiusAfter(command: string, scale: RadiusScale): number | undefined {
  const { stopsKm, index, shorterKm, longerKm } = scale;
  return {
    increment: longerKm,
    ArrowRight: longerKm,
    ArrowUp: longerKm,
    decrement: shorterKm,
    ArrowLeft: shorterKm,
    ArrowDown: shorterKm,
    PageUp: stopsKm[Math.min(index + STOPS_A_PAGE, stopsKm.length - 1)],
    PageDown: stopsKm[Math.max(index - STOPS_A_PAGE, 0)],
    Home: stopsKm[0],
    End: stopsKm[stopsKm.length - 1],
  }[command];
}

/** False when the command means nothing here, or the radius can go no further. */
export function adjustRadius(command: string, unit: DistanceUnit): boolean {
  const km = radiusAfter(command, radiusScale(useLiveRadius.getState().km, unit));
  if (km !== undefined) slideRadius(km);
  return km !== undefined;
}

/** Takes the radius to the stop that is nearest to a place among the scale's stops. */
export function slideToStop(position: number, { stopsKm, index }: RadiusScale): void {
  const km = stopsKm[Math.round(position)];
  if (km !== undefined && km !== stopsKm[index]) slideRadius(km);
}

type SpokenRadius = Record<`aria-value${'min' | 'max' | 'now'}`, number> & {
  'aria-valuetext': string;
};

export function spokenRadius(
  km: number,
  { stopsKm }: RadiusScale,
  unit: DistanceUnit,
): SpokenRadius {
  const inUnit = (distanceKm = 0): number => Math.round(fromKm(distanceKm, unit));
  return {
    'aria-valuemin': inUnit(stopsKm[0]),
    'aria-valuemax': inUnit(stopsKm[stopsKm.length - 1]),
    'aria-valuenow': inUnit(km),
    'aria-valuetext': speakDistance(km, unit),
  };
}
