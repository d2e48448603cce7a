import { z } from 'zod';
import type { Database } from '../db/tables';
import { recordFailure } from '../inventory/attempts';
import { isSample } from '../inventory/directory';
import { Refusal, snapshotSchema, type Snapshot } from '../inventory/records';
import { importSnapshot, type ImportResult } from '../inventory/snapshot';

class InvalidSnapshot extends Error {
  readonly statusCode = 400;
}

const compiledSnapshot = z.compile(snapshotSchema);

function readSnapshot(body: Uint8Array): Snapshot {
  let given: unknown;
  try {
    given = JSON.parse(new TextDecoder().decode(body));
  } catch {
    throw new InvalidSnapshot('body: is not valid JSON');
  }
  const { data, error } = compiledSnapshot.safeParse(given);
  if (data) return data;
  const { path: [field = 'body', index, ...rest] = [], message } = error.issues[0] ?? {};
  const isListing = field === 'listings' && typeof index === 'number';
  const place = isListing ? `listing ${index + 1}, ${rest.join()}` : String(field);
  throw new InvalidSnapshot(`${place}: ${message}`);
}

/** Imports a yard from a request's body, a `Snapshot` in JSON. */
export async function receiveSnapshot(
  db: Database,
  yardId: string,
  body: Uint8Array,
): Promise<ImportResult> {
  const snapshot = readSnapshot(body);
  if (await isSample(db)) throw new Refusal('it is a sample yard, and takes no real cars');
  try {
    return await importSnapshot(db, yardId, snapshot);
  } catch (error) {
    if (error instanceof Refusal && !snapshot.dry_run) {
      await recordFailure(db, { yard_ids: [yardId], reason: error.message, feed: snapshot.feed });
    }
    throw error;
  }
}
