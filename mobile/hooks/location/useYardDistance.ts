import { distanceKm, type Point } from '@junkyard/contract';
import { useLocationStore } from '@/store/location/locationStore';
import { formatDistance } from '@/utils/location/units';
import { useDistanceUnit } from './useDistanceUnit';

/** "12 mi"; null with no location. */
export function useYardDistance(yard: Point | null | undefined): string | null {
  const place = useLocationStore((state) => state.place);
  const unit = useDistanceUnit();
  return place && yard ? formatDistance(distanceKm(place, yard), unit) : null;
}
