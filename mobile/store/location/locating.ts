import { distanceKm } from '@junkyard/contract';
import {
  askForPosition,
  peekAtPosition,
  type DevicePosition,
  type PositionFailure,
} from '@/services/location/devicePosition';
import { getPlaces } from '@/services/repositories/places';
import { UNNAMED_PLACE } from '@/utils/location/placeWording';
import { singleFlight } from '@/utils/singleFlight';
import { setPlace, useLocationStore, type UserPlace } from './locationStore';

/** A smaller move would reload results for no difference that a driver would notice. */
const MOVED_KM = 2;

const currentPlace = (): UserPlace | null => useLocationStore.getState().place;

/** The position counts at once. Its town's name follows, unless the server is out of reach. */
function settleAt({ point, approximate }: DevicePosition): void {
  setPlace({ ...point, label: UNNAMED_PLACE, mode: 'device', approximate });
  const unnamed = currentPlace();
  void getPlaces({ near: point }).then(
    ([town]) => {
      if (town && unnamed && currentPlace() === unnamed)
        setPlace({ ...unnamed, label: town.label });
    },
    () => undefined,
  );
}

/** "Use my location". A place that is chosen while the fix is awaited wins over it. */
export async function locateDevice(): Promise<PositionFailure | null> {
  const before = currentPlace();
  const outcome = await askForPosition();
  if (currentPlace() !== before && currentPlace()?.mode === 'manual') return null;
  if ('failure' in outcome) return outcome.failure;
  settleAt(outcome);
  return null;
}

/** Keeps a location that came from the phone up to date. Any failure leaves the last one. */
export const followDevice = singleFlight(async (): Promise<void> => {
  await useLocationStore.whenLoaded();
  const before = currentPlace();
  if (before?.mode !== 'device') return;
  const outcome = await peekAtPosition();
  if ('failure' in outcome || currentPlace() !== before) return;
  if (before.label === UNNAMED_PLACE || distanceKm(before, outcome.point) > MOVED_KM)
    settleAt(outcome);
});
