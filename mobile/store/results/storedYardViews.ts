import { vehiclePageSchema, yardCountSchema } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { readStored, writeStored, type StoredFormat } from '@/services/storedValue';
import { markYardViewStored } from '@/store/search/searchStore';
import { listParams, listQuery, type FirstPage, type ResultList } from './resultList';

/** At about 1 kB each, these stay well inside one storage entry on Android. */
const MOST_VEHICLES = 1000;
const MOST_VIEWS = 10;

const viewSchema = z.object({
  key: z.string(),
  page: z.extend(vehiclePageSchema, {
    fetched_at: z.number(),
    yard_counts: z.optional(z.array(yardCountSchema)),
  }),
});
type StoredView = z.infer<typeof viewSchema>;

/** Latest first. It is read only when a view is opened, so it costs a launch nothing. */
const FORMAT: StoredFormat<{ views: StoredView[] }> = {
  key: 'yard-views',
  schema: z.object({ views: z.array(viewSchema) }),
  initial: { views: [] },
};

/** Without the position, which has changed by the time that the user stands in the yard. */
export function yardViewKey(list: ResultList): string {
  return JSON.stringify([list.id, { ...listParams(list), near: undefined }]);
}

async function readViews(): Promise<StoredView[]> {
  return (await readStored(FORMAT)).state.views;
}

export async function readYardView(list: ResultList): Promise<FirstPage | undefined> {
  const key = yardViewKey(list);
  const page = (await readViews()).find((view) => view.key === key)?.page;
  return page && { ...page, query: listQuery(list, page.fetched_at) };
}

export async function storeYardView(list: ResultList, first: FirstPage): Promise<void> {
  const key = yardViewKey(list);
  const latest = viewSchema.parse({ key, page: first });
  const others = (await readViews()).filter((view) => view.key !== key);
  let held = 0;
  const kept = [latest, ...others].filter(
    ({ page }) => (held += page.items.length) <= MOST_VEHICLES,
  );
  await writeStored(FORMAT, { views: kept.slice(0, MOST_VIEWS) });
  markYardViewStored(list.id, list.filters);
}
