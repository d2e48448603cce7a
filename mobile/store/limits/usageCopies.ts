import { currentTime } from '@/services/clock';
import { putUsage } from '@/services/repositories/usage';
import { readSecureCounts, writeSecureCounts } from '@/services/limits/secureCounts';
import { localDay, mergeCounts, sameCounts, type DailyCounts } from '@/utils/limits/quota';
import { useSearchStore } from '@/store/search/searchStore';

// The search store holds the working count. Secure storage and the server each hold a copy that
// outlives a reinstall. A copy that cannot be reached is left alone until the next time.

function absorb(copy: DailyCounts): void {
  const { spent } = useSearchStore.getState();
  if (sameCounts(spent, mergeCounts(spent, copy))) return;
  void useSearchStore.update((state) => ({ spent: mergeCounts(state.spent, copy) }));
}

async function exchangeWithSecureStorage(): Promise<void> {
  const [stored] = await Promise.all([readSecureCounts(), useSearchStore.whenLoaded()]);
  absorb(stored);
  const { spent } = useSearchStore.getState();
  if (!sameCounts(spent, stored)) await writeSecureCounts(spent);
}

let lastExchange = Promise.resolve();

export function syncSecureCopy(): Promise<void> {
  return (lastExchange = lastExchange.then(exchangeWithSecureStorage).catch(() => undefined));
}

async function syncServerCopy(day: string): Promise<void> {
  await useSearchStore.whenLoaded();
  const count = useSearchStore.getState().spent[day] ?? 0;
  const highest = await putUsage(day, count).catch(() => count);
  if (highest <= count) return;
  absorb({ [day]: highest });
  await syncSecureCopy();
}

/** Never throws, and nothing should wait for it. */
export async function syncUsage(day: string = localDay(currentTime())): Promise<void> {
  await Promise.all([syncSecureCopy(), syncServerCopy(day)]);
}
