import { earliestWithin } from '@junkyard/contract';
import { sql } from 'kysely';
import type { YardTable } from '../db/tables';
import type { Change } from './change';
import type { Cohort } from './stays/history';
import { FEWEST_REMOVALS, learnStays, STAY_WINDOW_MS, type Stays } from './stays/learn';

type Yard = Pick<YardTable, 'id' | 'import_count'>;

const DAYS_IN_WEEK = 7;

async function readCohorts({ trx }: Change, yard: Yard, at: Date): Promise<Cohort[]> {
  if (yard.import_count <= FEWEST_REMOVALS) return [];
  const ms = (column: string) => sql.raw(`round(date_part('epoch', ${column}) * 1000)`);
  const since = new Date(at.getTime() - STAY_WINDOW_MS);
  const { rows } = await sql<{ cohorts: string | null }>`
    select json_agg(cohort)::text as cohorts from (
      select count(*), ${ms('added_at')} as "addedAt", added_source as "addedSource",
        ${ms('first_seen_at')} as "firstSeenAt", ${ms('removed_at')} as "removedAt",
        removed_by_force is true as "removedByForce"
      from vehicles
      where (yard_id = ${yard.id} and removed_at is null)
        or (yard_id = ${yard.id} and removed_at >= ${since})
      group by added_at, added_source, first_seen_at, removed_at, removed_by_force
    ) cohort`.execute(trx);
  return JSON.parse(rows[0]?.cohorts ?? '[]') as Cohort[];
}

/** Null while most of the list has no date and may have come in that week. */
async function countArrivals({ trx }: Change, yard: Yard, at: Date): Promise<number | null> {
  const since = new Date(earliestWithin(DAYS_IN_WEEK - 1, at.getTime()));
  const { rows } = await sql<{ arrivals: number | null }>`
    select case when count(*) filter (where added_at >= ${since} and added_source = 'unknown') * 2
        <= count(*)
      then count(*) filter (where added_at >= ${since} and added_source <> 'unknown') end as arrivals
    from vehicles where yard_id = ${yard.id} and removed_at is null`.execute(trx);
  return rows[0]?.arrivals ?? null;
}

/** How fast a yard's vehicles come and go, as of an import. */
export async function readTurnover(
  change: Change,
  yard: Yard,
  at: Date,
): Promise<Stays & Pick<YardTable, 'arrivals_last_week'>> {
  return {
    ...learnStays(await readCohorts(change, yard, at), at.getTime()),
    arrivals_last_week: await countArrivals(change, yard, at),
  };
}
