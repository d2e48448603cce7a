import { ByteWriter } from './byteWriter';
import { perView, type InventoryView } from './inventoryView';
import { Pieces } from './pieces';

const writer = new ByteWriter();

const piecesOf = perView(({ stock }) => {
  const pieces = new Pieces();
  // A yard's code depends on when this server first met it, so answers go by id.
  const yards = stock.yards
    .toSorted((first, second) => (first.record.id < second.record.id ? -1 : 1))
    .map(({ code, record }) => ({
      code,
      opening: pieces.add(`{"yard_id":"${record.id}","count":`),
    }));
  return { pieces, yards, middle: pieces.add(',"new_count":'), ending: pieces.add('},') };
});

/** A list of `YardCount` as JSON, from counts by yard code. Yards with none are left out. */
export function countsJson(
  view: InventoryView,
  counts: readonly number[],
  newCounts: readonly number[],
): Buffer {
  const { pieces, yards, middle, ending } = piecesOf(view);
  writer.clear();
  writer.text('{"items":[');
  const lengthWithNone = writer.length;
  for (const { code, opening } of yards) {
    if (counts[code] === 0) continue;
    pieces.write(writer, opening);
    writer.digits(counts[code] as number);
    pieces.write(writer, middle);
    writer.digits(newCounts[code] as number);
    pieces.write(writer, ending);
  }
  // The last item's comma.
  if (writer.length > lengthWithNone) writer.length--;
  writer.text(']}');
  return writer.written();
}
