import { nameCountSchema, type NameCount } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { getNames } from '@/services/repositories/catalogue';
import { createStoredStore } from '@/store/persistence';

/** The makes under '', and each make's models under its name. A name that no yard has counts 0. */
type NameLists = Record<string, NameCount[]>;

export const useNameStore = createStoredStore<{ lists: NameLists }>({
  key: 'names',
  schema: z.object({ lists: z.record(z.string(), z.array(nameCountSchema)) }),
  initial: { lists: {} },
});

/** Fetches and stores the models of `make`, or without one the makes. */
export async function refreshNames(make: string | null): Promise<void> {
  const names = await getNames(make, { all: true });
  void useNameStore.update(({ lists }) => ({ lists: { ...lists, [make ?? '']: names } }));
}
