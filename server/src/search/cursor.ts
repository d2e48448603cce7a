import { z } from 'zod';

/** A car's place in a list: lowest `lead` first, then latest `added`, then highest `seq`. */
export interface Place {
  /** Its distance, its `seq` in a list of arrivals, or 0 when the newest come first. */
  lead: number;
  added: number;
  seq: number;
}

/** What the first page fixed, and the place of the last car sent. */
export interface Cursor extends Place {
  version: number;
  headSeq: number;
  total: number;
}

const natural = z.int().nonnegative();
const fieldsSchema = z.tuple([z.number(), z.number(), natural, natural, natural, natural]);

export function writeCursor({ lead, added, seq, version, headSeq, total }: Cursor): string {
  return Buffer.from([lead, added, seq, version, headSeq, total].join()).toString('base64url');
}

export function readCursor(text: string): Cursor | undefined {
  const numbers = Buffer.from(text, 'base64url').toString().split(',').map(Number);
  const { data } = fieldsSchema.safeParse(numbers);
  if (!data) return undefined;
  const [lead, added, seq, version, headSeq, total] = data;
  return { lead, added, seq, version, headSeq, total };
}
