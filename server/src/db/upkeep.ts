import { sql } from 'kysely';
import { announceChange } from './changes';
import type { Database } from './tables';

/**
 * The embedded database has no background workers: left alone, it never trims its log or reuses
 * the room of replaced rows. Gives a function to call every minute or so. A vacuum holds up
 * imports and look-ups by id, so it waits for a call that finds the imports over.
 */
export function embeddedUpkeep(db: Database): () => Promise<void> {
  let lastSeen: number | undefined;
  let lastVacuumed: number | undefined;
  return async () => {
    // In case the index failed to read a change.
    await announceChange(db);
    const { version } = await db
      .selectFrom('inventory_state')
      .select('version')
      .executeTakeFirstOrThrow();
    if (version === lastSeen && version !== lastVacuumed) {
      await sql`vacuum (analyze) vehicles, yards, inventory_state`.execute(db);
      lastVacuumed = version;
    }
    lastSeen = version;
    await sql`vacuum search_usage`.execute(db);
    await sql`checkpoint`.execute(db);
  };
}
