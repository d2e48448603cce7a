import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { utils, write } from '@e965/xlsx';
import { afterAll } from 'vitest';

const scratchFolder = mkdtempSync(join(tmpdir(), 'junkyard-test-'));
afterAll(() => rmSync(scratchFolder, { recursive: true }));

export function fileOf(content: string | Buffer, name = 'list.csv') {
  const path = join(scratchFolder, name);
  writeFileSync(path, content);
  return path;
}

export function workbookOf(sheets: Record<string, unknown[][]>): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows, { UTC: true }), name);
  }
  return write(book, { type: 'buffer', bookType: 'xlsx' });
}
