import { setImmediate as nextTurn } from 'node:timers/promises';

/** About as long as a search waits for the others that came with it. */
const SLICE_MS = 2;

/** Does long work in slices, so that searches get their turn in between. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  work: (item: Item) => void,
): Promise<void> {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    work(item);
    if (performance.now() < sliceEnd) continue;
    await nextTurn();
    sliceEnd = performance.now() + SLICE_MS;
  }
}
