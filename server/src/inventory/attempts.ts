import { sql } from 'kysely';
import type { Database } from '../db/tables';
import { changeInventory } from './change';
import type { FailedAttempt } from './records';

/** Leaves a trace of a failed import for `junkyard status`. The next accepted one clears it. */
export function recordFailure(
  db: Database,
  { yard_ids, reason, feed }: FailedAttempt,
): Promise<void> {
  return changeInventory(db, async ({ trx, stamp }) => {
    await trx
      .updateTable('yards')
      .set({ last_attempt_at: stamp, last_refusal: reason, feed })
      .where(sql<boolean>`id = any(${yard_ids}::uuid[])`)
      .execute();
  });
}
