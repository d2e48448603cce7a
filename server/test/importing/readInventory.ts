import { basename } from 'node:path';
import { expect } from 'vitest';
import { fileDocument } from '../../src/files/document';
import {
  importInventory,
  type Destination,
  type ImportOptions,
} from '../../src/importing/importInventory';
import type { ImportReport } from '../../src/importing/report';
import { documentSource } from '../../src/importing/source';
import type { YardEntry } from '../../src/inventory/directory';
import type { FailedAttempt, Snapshot } from '../../src/inventory/records';
import { fileOf } from '../files/scratch';

const yard = (name: string, code: string, timezone: string) =>
  ({ id: `id-${code}`, name, code, timezone, chain: null, active: true, feed: null }) as YardEntry;
const YARDS = [
  yard('Pine Hollow', '1', 'America/Boise'),
  yard('River Bend', '2', 'America/Chicago'),
  yard('Pièces Léger', '3', 'America/Toronto'),
];
const NO_CHANGE = {
  added: 0,
  updated: 0,
  removed: 0,
  relisted: 0,
  unchanged: 0,
  repeated: 0,
  unrecognised: [],
};

/** What an import would send to a server with three yards, and what it would report. */
export async function sentBy(run: (destination: Destination) => Promise<ImportReport>) {
  const snapshots: (Snapshot & { yard: YardEntry })[] = [];
  const attempts: FailedAttempt[] = [];
  const { findings, fault } = await run({
    listYards: async () => ({ sample: false, items: YARDS }),
    recordFailure: async (attempt) => attempts.push(attempt),
    async importSnapshot(yard, snapshot) {
      snapshots.push({ yard, ...snapshot });
      return NO_CHANGE;
    },
  });
  expect(fault).toBeUndefined();
  return {
    snapshots,
    attempts,
    cars: snapshots.flatMap(({ listings }) => listings),
    sizes: Object.fromEntries(snapshots.map(({ yard, listings }) => [yard.name, listings.length])),
    refused: findings.refused,
    skipped: findings.skipped.list(),
    warnings: findings.warnings.list(),
  };
}

export function importFiles(paths: string[], options: ImportOptions = {}) {
  const source = documentSource(
    paths.map((path) => ({ name: basename(path), get: () => fileDocument(path) })),
  );
  return sentBy((destination) =>
    importInventory(source, destination, { asOf: '2026-06-15', ...options }),
  );
}

type Options = ImportOptions & { name?: string };

export const readInventory = (content: string | Buffer, options: Options = {}) =>
  importFiles([fileOf(content, options.name)], options);

/** Why nothing of a file is imported. */
export async function refusalOf(content: string | Buffer, options?: Options) {
  const { snapshots, refused } = await readInventory(content, options);
  expect(snapshots).toEqual([]);
  return refused[0].reason;
}
