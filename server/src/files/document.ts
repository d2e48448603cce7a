import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Paging } from './paging';
import { FileProblem } from './sheet';

/** The bytes of a file, a pipe or a web reply, which can be read once. */
export interface Document {
  /** What messages call it. */
  name: string;
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>;
  /** In bytes, where it is known beforehand. */
  size?: number;
  /** The address that its relative links start from. */
  base?: string;
  /** What a reply's headers say of other pages. */
  paging?: Paging;
}

export async function fileDocument(path: string): Promise<Document> {
  const stats = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw new FileProblem(error.code === 'ENOENT' ? 'there is no such file' : error.message);
  });
  if (stats.isDirectory()) throw new FileProblem('it is a folder, not a file');
  async function* chunks(): AsyncGenerator<Buffer> {
    try {
      yield* createReadStream(path) as AsyncIterable<Buffer>;
    } catch (error) {
      throw new FileProblem(`it cannot be read: ${(error as Error).message}`);
    }
  }
  return { name: basename(path), chunks: chunks(), size: stats.size };
}
