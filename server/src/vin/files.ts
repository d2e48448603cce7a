import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { once } from '../once';
import { DATA_FOLDER } from '../paths';

export const VIN_FOLDER = join(DATA_FOLDER, 'vin');

/** Raise it when a change to the code of `vin/` or `attributes/` changes a result. */
const CODE_VERSION = 1;

/** Stored vehicles are decoded again when this changes. */
export const vinTableVersion = once(() => {
  const files = readdirSync(VIN_FOLDER).sort();
  const hashes = files.map((file) => hash('sha1', readFileSync(join(VIN_FOLDER, file))));
  return hash('sha1', `${CODE_VERSION} ${hashes.join()}`).slice(0, 12);
});

/** One of the files that `scripts/buildVinTable.ts` writes. */
export function readBuiltFile<Content>(name: string): Content {
  const packed = readFileSync(join(VIN_FOLDER, `${name}.json.gz`));
  return JSON.parse(gunzipSync(packed).toString()) as Content;
}
