import { yardSchema, type YardList } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { getYards } from '@/services/repositories/yards';
import { singleFlight } from '@/utils/singleFlight';
import { createStoredStore } from '@/store/persistence';

const yardStateSchema = z.object({
  /** By id, inactive yards included. */
  yards: z.record(z.string(), yardSchema),
  dataset_id: z.nullable(z.string()),
  sample: z.boolean(),
  synced_at: z.nullable(z.string()),
});
type YardState = z.infer<typeof yardStateSchema>;

export const useYardStore = createStoredStore<YardState>({
  key: 'yards',
  schema: yardStateSchema,
  initial: { yards: {}, dataset_id: null, sample: false, synced_at: null },
  afterLoss: { synced_at: null },
});

function merged(state: YardState, { items, ...list }: YardList): YardState {
  const kept = state.dataset_id === list.dataset_id ? state.yards : {};
  const changed = Object.fromEntries(items.map((yard) => [yard.id, yard]));
  return { ...list, yards: items.length === 0 ? kept : { ...kept, ...changed } };
}

/** Fetches the yards that changed since the last time. Throws an `ApiFailure`. */
export const refreshYards = singleFlight(async (): Promise<void> => {
  await useYardStore.whenLoaded();
  const { synced_at, dataset_id } = useYardStore.getState();
  const changes = await getYards(synced_at ?? undefined);
  const replaced = dataset_id !== null && changes.dataset_id !== dataset_id;
  const list = replaced ? await getYards() : changes;
  await useYardStore.update((state) => merged(state, list));
});
