import { z } from 'zod';
import type { SortFacts } from './orders';

/** What the first page fixed, and the last vehicle sent. It says nothing of where the user is. */
export interface Cursor {
  version: number;
  headSeq: number;
  total: number;
  /** A yard's code differs from server to server, so this has its id. */
  last: Omit<SortFacts, 'yard'> & { yardId: string };
}

const natural = z.int().nonnegative();
const fieldsSchema = z.tuple([
  natural,
  natural,
  natural,
  z.string(),
  natural,
  z.int(),
  natural,
  z.string().nullable(),
]);

export function writeCursor({ version, headSeq, total, last }: Cursor): string {
  const fields = [version, headSeq, total, last.yardId, last.year, last.added, last.seq, last.row];
  return Buffer.from(JSON.stringify(fields)).toString('base64url');
}

export function readCursor(text: string): Cursor | undefined {
  try {
    const fields: unknown = JSON.parse(Buffer.from(text, 'base64url').toString());
    const [version, headSeq, total, yardId, year, added, seq, row] = fieldsSchema.parse(fields);
    return { version, headSeq, total, last: { yardId, year, added, seq, row } };
  } catch {
    return undefined;
  }
}
