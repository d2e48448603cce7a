import { vehicleSchema, yardSchema, type Vehicle } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { currentTime } from '@/services/clock';
import { getVehiclesById } from '@/services/repositories/vehicles';
import { offerUndo, showToast } from '@/services/toast';
import { hasLeftYard } from '@/utils/vehicle/description';
import { countOf } from '@/utils/wording';
import { createStoredStore } from '@/store/persistence';
import { refreshYards, useYardStore } from '@/store/location/yardStore';

/** At about 1 kB each, these stay well inside one storage entry on Android. */
const MOST_BOOKMARKS = 1000;

const savedVehicleSchema = z.object({
  vehicle_id: z.string(),
  /** The whole car and its yard, for when there is no signal. */
  snapshot: z.object({ vehicle: vehicleSchema, yard: z.nullable(yardSchema) }),
  saved_at: z.number(),
  listed: z.boolean(),
});
export type SavedVehicle = z.infer<typeof savedVehicleSchema>;

/** Newest bookmark first. */
export const useBookmarkStore = createStoredStore<{ saved: SavedVehicle[] }>({
  key: 'saved',
  label: 'bookmarks',
  schema: z.object({ saved: z.array(savedVehicleSchema) }),
  initial: { saved: [] },
});

function without(saved: SavedVehicle[], vehicleId: string): SavedVehicle[] {
  return saved.filter((bookmark) => bookmark.vehicle_id !== vehicleId);
}

/** Puts a bookmark at the place that its `saved_at` gives it. */
function placeBookmark(bookmark: SavedVehicle): void {
  void useBookmarkStore.update(({ saved }) => ({
    saved: [bookmark, ...without(saved, bookmark.vehicle_id)].sort(
      (a, b) => b.saved_at - a.saved_at,
    ),
  }));
}

export function addBookmark(vehicle: Vehicle): void {
  const { saved } = useBookmarkStore.getState();
  if (saved.length >= MOST_BOOKMARKS) {
    return showToast(`Saved holds up to ${countOf(MOST_BOOKMARKS, 'car')}. Remove one first.`);
  }
  const latest = saved[0]?.saved_at ?? 0;
  const yard = useYardStore.getState().yards[vehicle.yard_id] ?? null;
  placeBookmark({
    vehicle_id: vehicle.id,
    // Why one search found the car says nothing about the bookmark.
    snapshot: { vehicle: { ...vehicle, match: undefined }, yard },
    // First in the list even after the clock was set back.
    saved_at: Math.max(currentTime(), latest + 1),
    listed: !hasLeftYard(vehicle, yard),
  });
}

export function removeBookmarkWithUndo(vehicleId: string): void {
  const bookmark = useBookmarkStore.getState().saved.find((each) => each.vehicle_id === vehicleId);
  if (!bookmark) return;
  void useBookmarkStore.update(({ saved }) => ({ saved: without(saved, vehicleId) }));
  offerUndo(
    'bookmarks',
    (count) => `${countOf(count, 'bookmark')} removed`,
    () => placeBookmark(bookmark),
  );
}

/** Asks the server about every bookmark. Only a successful answer changes one. */
export async function refreshBookmarks(): Promise<void> {
  await useBookmarkStore.whenLoaded();
  const askedIds = useBookmarkStore.getState().saved.map((bookmark) => bookmark.vehicle_id);
  if (askedIds.length === 0) return;
  const [vehicles] = await Promise.all([getVehiclesById(askedIds), refreshYards()]);
  const answers = new Map<string, Vehicle | null>(askedIds.map((id) => [id, null]));
  vehicles.forEach((vehicle) => answers.set(vehicle.id, vehicle));
  const { yards } = useYardStore.getState();
  await useBookmarkStore.update(({ saved }) => ({
    saved: saved.map((bookmark) => {
      const vehicle = answers.get(bookmark.vehicle_id);
      if (vehicle === undefined) return bookmark;
      if (vehicle === null) return { ...bookmark, listed: false };
      const yard = yards[vehicle.yard_id] ?? bookmark.snapshot.yard;
      return { ...bookmark, snapshot: { vehicle, yard }, listed: !hasLeftYard(vehicle, yard) };
    }),
  }));
}
