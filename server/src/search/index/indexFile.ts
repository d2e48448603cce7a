import { closeSync, createWriteStream, fstatSync, openSync, readSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { deserialize, serialize } from 'node:v8';
import { crc32 } from 'node:zlib';
import { GROUP_NAMES, ROW_LAYOUT } from '../../db/vehicleRows';
import { Dictionaries } from './dictionaries';
import type { IndexedVehicles, IndexedYard } from './inventoryIndex';
import { OWN_FIELDS } from './ownFields';
import { inSlices } from './pacing';
import { Records } from './records';
import { VehicleList } from './vehicleList';

// The file is a copy of the index that spares a starting server from reading every vehicle. It holds
// a checksum, the header's length, the header, and then the index's arrays as they are in memory.

/** Raise it when the bytes of a list or a record change in a way that the rest of `LAYOUT` misses. */
const FORMAT = 2;
const LAYOUT = [FORMAT, ROW_LAYOUT, GROUP_NAMES, OWN_FIELDS.map(({ field }) => field)].join();
const PREFIX_BYTES = 8;
const BYTES_PER_WRITE = 4 * 1024 * 1024;

interface Header {
  layout: string;
  /** For each dictionary, its texts. */
  texts: string[][];
  yards: Pick<IndexedYard, 'row' | 'corrections'>[];
  modelYears: number;
  /** In bytes, of each array that follows. */
  lengths: number[];
}

const bytesOf = ({ buffer }: { buffer: ArrayBufferLike }): Uint8Array => new Uint8Array(buffer);

export async function writeIndexFile(path: string, index: IndexedVehicles): Promise<void> {
  const { dictionaries, yards, modelYearLists } = index;
  const arrays = [
    ...yards.flatMap(({ list, records }) => [list, records.bytes, records.starts]),
    ...modelYearLists,
  ].map(bytesOf);
  const header = serialize({
    layout: LAYOUT,
    texts: dictionaries.inOrder.map((dictionary) => dictionary.texts()),
    yards: yards.map(({ row, corrections }) => ({ row, corrections })),
    modelYears: modelYearLists.length,
    lengths: arrays.map(({ length }) => length),
  } satisfies Header);
  const parts = [header, ...arrays].filter(({ length }) => length > 0);
  let checksum = 0;
  await inSlices(parts, (part) => (checksum = crc32(part, checksum)));
  const prefix = Buffer.alloc(PREFIX_BYTES);
  prefix.writeUInt32LE(checksum, 0);
  prefix.writeUInt32LE(header.length, 4);

  const draft = `${path}.new`;
  try {
    await pipeline(
      [prefix, ...parts],
      createWriteStream(draft, { highWaterMark: BYTES_PER_WRITE }),
    );
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

function readParts(file: number): IndexedVehicles | undefined {
  let checksum = 0;
  let unread = fstatSync(file).size;
  const read = (length: number): ArrayBuffer => {
    if ((unread -= length) < 0) throw new RangeError('The file is cut short.');
    const bytes = new Uint8Array(length);
    if (length > 0) {
      readSync(file, bytes);
      checksum = crc32(bytes, checksum);
    }
    return bytes.buffer;
  };
  const prefix = Buffer.from(read(PREFIX_BYTES));
  checksum = 0;
  const header = deserialize(Buffer.from(read(prefix.readUInt32LE(4)))) as Header;
  if (header.layout !== LAYOUT) return undefined;
  const arrays = header.lengths.map(read).values();
  if (checksum !== prefix.readUInt32LE(0)) return undefined;

  const next = (): ArrayBuffer => arrays.next().value as ArrayBuffer;
  const dictionaries = new Dictionaries();
  dictionaries.inOrder.forEach((dictionary, at) =>
    header.texts[at]?.forEach((text) => dictionary.codeOf(text)),
  );
  const yards = header.yards.map(({ row, corrections }, code): IndexedYard => {
    const list = new VehicleList(next());
    const records = new Records(Buffer.from(next()), new Uint32Array(next()));
    return { code, row, list, records, corrections, earlierLeaving: [] };
  });
  const modelYearLists = Array.from({ length: header.modelYears }, () => new VehicleList(next()));
  return { dictionaries, yards, modelYearLists };
}

/** Undefined when the file is missing, damaged or of another release: the database has it all. */
export function readIndexFile(path: string): IndexedVehicles | undefined {
  let file: number | undefined;
  try {
    return readParts((file = openSync(path, 'r')));
  } catch {
    return undefined;
  } finally {
    if (file !== undefined) closeSync(file);
  }
}
