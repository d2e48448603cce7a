import {
  MAX_CHOICES,
  type Vehicle,
  type VehiclePage,
  type VehicleSummary,
} from '@junkyard/contract';
import type { Dictionaries } from '../index/dictionaries';
import { OWN_FIELDS } from '../index/ownFields';
import { CODE_BYTES, OWN_FIELDS_AT, type RecordAt } from '../index/records';
import { ByteWriter } from './byteWriter';
import { Fragments } from './fragments';

export interface PageItem extends RecordAt {
  match?: Vehicle['match'];
  /** The entries of `any_of` that it matches, a bit for each. Without `any_of`, 0. */
  choices: number;
}

const fragments = new Fragments();
const ownFields = OWN_FIELDS.map(({ field, codec }, at) => ({
  codec,
  opening: fragments.add(`${at === 0 ? '{' : ','}"${field}":`),
}));
const MATCHES = {
  family: fragments.add(',"match":"family"'),
  related: fragments.add(',"match":"related"'),
};
const ENTRIES = Array.from({ length: MAX_CHOICES }, (_, entry) => entry);
const CHOICES = Array.from({ length: 1 << MAX_CHOICES }, (_, set) =>
  fragments.add(`,"choices":[${ENTRIES.filter((entry) => set & (1 << entry)).join()}]`),
);

/** A page is written in one go, so one writer serves them all. */
const writer = new ByteWriter();

function writeVehicle(
  { inOrder }: Dictionaries,
  { records, slot, match, choices }: PageItem,
): void {
  const { view } = records;
  const start = records.startOf(slot);
  let at = start + OWN_FIELDS_AT;
  for (const { codec, opening } of ownFields) {
    fragments.write(writer, opening);
    at = codec.writeJson(writer, view, at);
  }
  at = start;
  for (const { json } of inOrder) {
    json.write(writer, view.getUint32(at, true));
    at += CODE_BYTES;
  }
  if (match) fragments.write(writer, MATCHES[match]);
  if (choices) fragments.write(writer, CHOICES[choices] as number);
  writer.char('}');
}

/** A `VehiclePage` as JSON. */
export function pageJson(
  dictionaries: Dictionaries,
  items: readonly PageItem[],
  rest: Omit<VehiclePage, 'items' | 'summary'>,
): Buffer {
  writer.clear();
  writer.text('{"items":[');
  items.forEach((item, at) => {
    if (at > 0) writer.char(',');
    writeVehicle(dictionaries, item);
  });
  writer.text(`],${JSON.stringify(rest).slice(1)}`);
  return writer.written();
}

export function withSummary(page: Buffer, summary: VehicleSummary): Buffer {
  return Buffer.concat([
    page.subarray(0, -1),
    Buffer.from(`,"summary":${JSON.stringify(summary)}}`),
  ]);
}
