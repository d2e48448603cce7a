import type { EarlierValues, VehicleRow } from '../../db/vehicleRows';
import { ByteWriter } from '../replies/byteWriter';
import type { Dictionaries } from './dictionaries';
import type { YardVehicles } from './inventoryIndex';
import { inSlices } from './pacing';
import { packRecord, Records, type RecordAt } from './records';
import { VehicleList, vinStartCode, type Entry } from './vehicleList';

export const NO_VEHICLES: YardVehicles = {
  list: VehicleList.EMPTY,
  records: Records.EMPTY,
  corrections: new Map(),
};

export interface YardUpdate {
  vehicles: YardVehicles;
  /** A vehicle that changed is in both. */
  joined: Entry[];
  left: Entry[];
}

/** The changed vehicles of a yard, read and packed. */
interface Changes {
  /** As `Records.idKey` gives them, removed vehicles included. */
  ids: Set<string>;
  /** Those that are listed, by their slot in `records`. */
  listed: Pick<VehicleRow, 'seq' | 'earlier_dates'>[];
  vinStarts: number[];
  records: Records;
}

async function readChanges(
  rows: Iterable<VehicleRow>,
  dictionaries: Dictionaries,
): Promise<Changes> {
  const ids = new Set<string>();
  const listed: Changes['listed'] = [];
  const vinStarts: number[] = [];
  const writer = new ByteWriter();
  const starts = [0];
  await inSlices(rows, (row) => {
    ids.add(row.id.replaceAll('-', ''));
    if (!row.is_listed) return;
    packRecord(writer, row, dictionaries);
    starts.push(writer.length);
    listed.push({ seq: row.seq, earlier_dates: row.earlier_dates });
    vinStarts.push(vinStartCode(row.vin));
  });
  return {
    ids,
    listed,
    vinStarts,
    records: new Records(writer.written(), Uint32Array.from(starts)),
  };
}

/** A yard's vehicles once the changed rows have replaced those of the same ids. */
export async function updateVehicles(
  before: YardVehicles,
  rows: Iterable<VehicleRow>,
  yard: number,
  dictionaries: Dictionaries,
): Promise<YardUpdate> {
  const { ids, listed, vinStarts, records } = await readChanges(rows, dictionaries);
  if (ids.size === 0) return { vehicles: before, joined: [], left: [] };

  // A vehicle that stays keeps its slot, since its model's list refers to it.
  const sources: (RecordAt | undefined)[] = [];
  const corrections = new Map<number, EarlierValues[]>(before.corrections);
  const left: Entry[] = [];
  await inSlices(before.list.slot.entries(), ([at, slot]) => {
    if (!ids.has(before.records.idKey(slot))) sources[slot] = { records: before.records, slot };
    else {
      left.push(before.list.entryAt(at));
      corrections.delete(slot);
    }
  });

  const joined: Entry[] = [];
  let slot = 0;
  await inSlices(listed.entries(), ([from, { seq, earlier_dates }]) => {
    while (sources[slot]) slot++;
    sources[slot] = { records, slot: from };
    if (earlier_dates) corrections.set(slot, earlier_dates);
    joined.push({
      seq,
      added: dictionaries.addedMinutes[records.codeOf(from, 'dates')] as number,
      yard,
      slot,
      modelYear: records.codeOf(from, 'modelYear'),
      combination: records.codeOf(from, 'attributes'),
      vinStart: vinStarts[from] as number,
    });
  });

  const leftSlots = new Set(left.map((entry) => entry.slot));
  const list = before.list.with(joined, (_, held) => leftSlots.has(held));
  return {
    vehicles: { list, records: await Records.gather(sources), corrections },
    joined,
    left,
  };
}
