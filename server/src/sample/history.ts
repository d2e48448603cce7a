import { DAY_MS } from '@junkyard/contract';
import type { Database } from '../db/tables';
import { currentCatalogue } from '../inventory';
import { applyPlan, newVehicles } from '../inventory/applyPlan';
import { changeInventory } from '../inventory/change';
import { dayIn } from '../inventory/importTime';
import { readListing } from '../inventory/vehicle';
import { addVehicles } from '../inventory/writeVehicles';
import { cycle } from './chance';
import { sampleStays } from './inventory';
import type { SampleYard } from './yards';

/** Enough for most yards' stays to be learned. */
const HISTORY_DAYS = 21;
const FROZEN_FOR_DAYS = 12;

const daysBefore = (instant: Date, days: number): Date =>
  new Date(instant.getTime() - days * DAY_MS);

/**
 * Stores what three weeks of daily imports would have, up to `at`. Importing each day would take
 * several times as long. A yard that is gone, or already has vehicles, is left alone.
 */
export function writeHistory(
  db: Database,
  yard: SampleYard & { id: string },
  { vehicles, at }: { vehicles: number; at: Date },
): Promise<void> {
  return changeInventory(db, async (change) => {
    const { trx, state } = change;
    const row = await trx
      .selectFrom('yards')
      .selectAll()
      .where('id', '=', yard.id)
      .executeTakeFirst();
    if (row?.import_count !== 0) return;
    const catalogue = await currentCatalogue(trx, state);
    const changedAt = daysBefore(at, yard.isFrozen ? FROZEN_FOR_DAYS : 0);
    const day = dayIn(changedAt, row.timezone);
    const imports = Array.from({ length: HISTORY_DAYS + 1 }, (_, import_count) =>
      newVehicles(
        change,
        { ...row, import_count },
        daysBefore(changedAt, HISTORY_DAYS - import_count),
      ),
    );
    const stays = sampleStays(yard, { vehicles, day }, HISTORY_DAYS).sort(
      (first, second) => second.arrived - first.arrived,
    );
    await addVehicles(change, stays, ({ listing, arrived, left }) => {
      const newVehicle = cycle(imports, Math.max(0, HISTORY_DAYS - arrived));
      const vehicle = newVehicle(readListing(listing, catalogue, day));
      if (left < 0) return vehicle;
      const removed_at = daysBefore(changedAt, left);
      return { ...vehicle, removed_at, removed_in_import: HISTORY_DAYS + 1 - left };
    });
    const imported = { ...row, import_count: HISTORY_DAYS, inventory_changed_at: changedAt };
    await applyPlan(change, imported, { arriving: [], revised: [], leaving: [], held: 0 }, { at });
  });
}
