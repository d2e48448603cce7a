import { ByteWriter } from './byteWriter';
import type { CarTexts, PageCar } from './carTexts';
import { writeCursor, type Cursor } from './cursor';

interface Page {
  cars: PageCar[];
  total: number;
  headSeq: number;
  next?: Cursor;
}

/** A page is written in one go, so one writer serves them all. */
const writer = new ByteWriter();

/** A `VehiclePage` as JSON. */
export function pageJson(texts: CarTexts, { cars, total, headSeq, next }: Page): Buffer {
  writer.clear();
  writer.text('{"items":[');
  texts.write(writer, cars);
  const nextPage = next ? `"${writeCursor(next)}"` : null;
  writer.text(`],"total":${total},"next_page":${nextPage},"head_seq":${headSeq}}`);
  return writer.written();
}
