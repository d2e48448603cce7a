import { vehicleSchema, yardSchema, type Vehicle, type Yard } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { fieldsOf, itemsOf } from '@/utils/storedEntries';

const bookmarkSchema = z.object({
  /** The vehicle's. */
  id: z.string(),
  /** All of it, for when there is no signal. */
  vehicle: vehicleSchema,
  saved_at: z.number(),
  /** As the server last said. Its yard may have closed all the same. */
  listed: z.boolean(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const bookmarkStateSchema = z.object({
  /** Newest first. */
  bookmarks: z.array(bookmarkSchema),
  /** Their yards, each once. They outlast the server's list, which can be replaced. */
  yards: z.record(z.string(), yardSchema),
});
export type BookmarkState = z.infer<typeof bookmarkStateSchema>;

/** In format 1, each bookmark held a copy of its yard. */
export function upgradeBookmarks(older: unknown): unknown {
  const { saved } = fieldsOf(older);
  if (!Array.isArray(saved)) return {};
  const entries = itemsOf(saved).map(fieldsOf);
  const yards = entries.flatMap(({ snapshot }) => fieldsOf(snapshot).yard ?? []).reverse();
  return {
    bookmarks: entries.map(({ vehicle_id: id, snapshot, saved_at, listed }) => ({
      id,
      vehicle: fieldsOf(snapshot).vehicle,
      saved_at,
      listed,
    })),
    yards: Object.fromEntries(yards.map((yard) => [String(fieldsOf(yard).id), yard])),
  };
}

export function bookmarkOf(vehicle: Vehicle, saved_at: number): Bookmark {
  // Why one search found the vehicle says nothing about the bookmark.
  const own = { ...vehicle, match: undefined, choices: undefined };
  return { id: vehicle.id, vehicle: own, saved_at, listed: vehicle.removed_at === null };
}

/** The state for `bookmarks`, with those of `known` that they are in. */
export function withYards(bookmarks: Bookmark[], known: Record<string, Yard>): BookmarkState {
  const yards = bookmarks.flatMap(({ vehicle }) => known[vehicle.yard_id] ?? []);
  return { bookmarks, yards: Object.fromEntries(yards.map((yard) => [yard.id, yard])) };
}

/** Takes in what the server said: each vehicle by its id, or null for one that it does not know. */
export function withAnswers(
  bookmarks: readonly Bookmark[],
  answers: ReadonlyMap<string, Vehicle | null>,
): Bookmark[] {
  return bookmarks.map((bookmark) => {
    const vehicle = answers.get(bookmark.id);
    if (vehicle === undefined) return bookmark;
    return vehicle ? bookmarkOf(vehicle, bookmark.saved_at) : { ...bookmark, listed: false };
  });
}
