import type { YardCount } from '@junkyard/contract';
import { perVersion, type InventoryIndex } from '../index/inventoryIndex';
import { ByteWriter } from './byteWriter';
import { Fragments } from './fragments';

/** Each by yard code. */
interface Counts {
  all: readonly number[];
  fresh: readonly number[];
  byChoice: readonly (readonly number[])[];
}

/** What comes before each field's value. */
const BEFORE: Record<keyof YardCount, string> = {
  yard_id: '{"yard_id":',
  count: ',"count":',
  new_count: ',"new_count":',
  by_vehicle: ',"by_vehicle":[',
};

const writer = new ByteWriter();

const fragmentsOf = perVersion(({ yards }) => {
  const fragments = new Fragments();
  // A yard's code depends on when this server first met it, so answers go by id.
  const openings = yards
    .toSorted((first, second) => (first.row.id < second.row.id ? -1 : 1))
    .map(({ code, row }) => ({
      code,
      opening: fragments.add(`${BEFORE.yard_id}"${row.id}"${BEFORE.count}`),
    }));
  return {
    fragments,
    openings,
    newCount: fragments.add(BEFORE.new_count),
    byVehicle: fragments.add(BEFORE.by_vehicle),
  };
});

/** A list of `YardCount` as JSON, without the yards that have no match. With `JSON.stringify`, the request takes over half as long again. */
export function yardCountsJson(index: InventoryIndex, { all, fresh, byChoice }: Counts): Buffer {
  const { fragments, openings, newCount, byVehicle } = fragmentsOf(index);
  writer.clear();
  writer.text('{"items":[');
  const lengthWithNone = writer.length;
  for (const { code, opening } of openings) {
    if (all[code] === 0) continue;
    if (writer.length > lengthWithNone) writer.char(',');
    fragments.write(writer, opening);
    writer.digits(all[code] as number);
    fragments.write(writer, newCount);
    writer.digits(fresh[code] as number);
    fragments.write(writer, byVehicle);
    for (const counts of byChoice) {
      if (counts !== byChoice[0]) writer.char(',');
      writer.digits(counts[code] as number);
    }
    writer.char(']');
    writer.char('}');
  }
  writer.text(']}');
  return writer.written();
}
