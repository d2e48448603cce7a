import type { Vehicle, Yard } from '@junkyard/contract';
import { currentTime } from '@/services/clock';
import { getVehiclesById } from '@/services/repositories/vehicles';
import { onVehiclesFetched } from '@/services/bookmarks/fetchedVehicles';
import { offerUndo, showToast } from '@/services/toast';
import { refreshYards, useYardStore } from '@/store/location/yardStore';
import { createStoredStore } from '@/store/persistence';
import {
  bookmarkOf,
  bookmarkStateSchema,
  upgradeBookmarks,
  withAnswers,
  withYards,
  type Bookmark,
  type BookmarkState,
} from '@/utils/bookmarks/bookmarks';
import { singleFlight } from '@/utils/singleFlight';
import { countOf } from '@/utils/wording';

/** At about 1 kB each, these stay well inside one storage entry on Android. */
const MOST_BOOKMARKS = 1000;

export const useBookmarkStore = createStoredStore<BookmarkState>({
  key: 'saved',
  label: 'bookmarks',
  schema: bookmarkStateSchema,
  initial: { bookmarks: [], yards: {} },
  upgrades: [upgradeBookmarks],
});

type Change = (bookmarks: Bookmark[]) => Bookmark[];

function changed(state: BookmarkState, change: Change, spare = state.yards): BookmarkState {
  const known = { ...spare, ...state.yards, ...useYardStore.getState().yards };
  return withYards(change(state.bookmarks), known);
}

/** Puts a bookmark at the place that its `saved_at` gives it. */
function placeBookmark(bookmark: Bookmark, spareYards?: Record<string, Yard>): void {
  const place: Change = (bookmarks) =>
    [bookmark, ...bookmarks.filter(({ id }) => id !== bookmark.id)].sort(
      (a, b) => b.saved_at - a.saved_at,
    );
  void useBookmarkStore.update((state) => changed(state, place, spareYards));
}

export function addBookmark(vehicle: Vehicle): void {
  const { bookmarks } = useBookmarkStore.getState();
  if (bookmarks.length >= MOST_BOOKMARKS) {
    return showToast(`Saved holds up to ${countOf(MOST_BOOKMARKS, 'car')}. Remove one first.`);
  }
  // First in the list even after the clock was set back.
  placeBookmark(bookmarkOf(vehicle, Math.max(currentTime(), (bookmarks[0]?.saved_at ?? 0) + 1)));
}

export function removeBookmarkWithUndo(vehicleId: string): void {
  const { bookmarks, yards } = useBookmarkStore.getState();
  const bookmark = bookmarks.find(({ id }) => id === vehicleId);
  if (!bookmark) return;
  const remove: Change = (all) => all.filter(({ id }) => id !== vehicleId);
  void useBookmarkStore.update((state) => changed(state, remove));
  offerUndo(
    'bookmarks',
    (count) => `${countOf(count, 'bookmark')} removed`,
    () => placeBookmark(bookmark, yards),
  );
}

/** Most replies change no bookmark, and then nothing is written or redrawn. */
async function takeAnswers(answers: ReadonlyMap<string, Vehicle | null>): Promise<void> {
  await useBookmarkStore.whenLoaded();
  const answer = (state: BookmarkState): BookmarkState =>
    changed(state, (bookmarks) => withAnswers(bookmarks, answers));
  const before = useBookmarkStore.getState();
  if (!before.bookmarks.some(({ id }) => answers.has(id))) return;
  if (JSON.stringify(answer(before)) !== JSON.stringify(before)) {
    await useBookmarkStore.update(answer);
  }
}

const byId = (vehicle: Vehicle): [string, Vehicle] => [vehicle.id, vehicle];

onVehiclesFetched((vehicles) => void takeAnswers(new Map(vehicles.map(byId))));

/** Asks the server about every bookmark. Only a successful answer changes one. */
export const refreshBookmarks = singleFlight(async (): Promise<void> => {
  await useBookmarkStore.whenLoaded();
  const ids = useBookmarkStore.getState().bookmarks.map(({ id }) => id);
  if (ids.length === 0) return;
  const [vehicles] = await Promise.all([getVehiclesById(ids), refreshYards()]);
  await takeAnswers(new Map([...ids.map((id) => [id, null] as const), ...vehicles.map(byId)]));
});
