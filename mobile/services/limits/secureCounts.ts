import { dailyCountsSchema, type DailyCounts } from '@/utils/limits/quota';
import { readSecret, writeSecret } from '@/services/secureStorage';

const COUNTS_KEY = 'usage.counts';

/** Damaged text counts as nothing, and the other copies mend it. Throws when storage fails. */
export async function readSecureCounts(): Promise<DailyCounts> {
  const text = await readSecret(COUNTS_KEY);
  try {
    return dailyCountsSchema.parse(JSON.parse(text ?? '{}'));
  } catch {
    return {};
  }
}

export function writeSecureCounts(counts: DailyCounts): Promise<void> {
  return writeSecret(COUNTS_KEY, JSON.stringify(counts));
}
