import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { utils, write } from '@e965/xlsx';
import { afterAll } from 'vitest';
import { Findings } from '../../src/files/findings';
import { InventoryFile, type InventoryOptions } from '../../src/files/inventoryFile';
import { YardLookup } from '../../src/files/yardLookup';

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

const yard = (name: string, code: string, timezone: string) => ({
  id: `id-${code}`,
  name,
  code,
  timezone,
  chain: null,
  active: true,
  inventory_updated_at: null,
});
const YARDS = [
  yard('Pine Hollow', '1', 'America/Boise'),
  yard('River Bend', '2', 'America/Chicago'),
  yard('Pièces Léger', '3', 'America/Toronto'),
];

/** What the command would send for a file, and what it would report. */
export async function readInventory(
  content: string | Buffer,
  options: InventoryOptions & { name?: string } = {},
) {
  const findings = new Findings();
  const file = new InventoryFile(
    new YardLookup(YARDS),
    { asOf: '2026-06-15', ...options },
    findings,
  );
  try {
    await file.read(fileOf(content, options.name));
    const snapshots = [...file.snapshots()];
    return {
      snapshots,
      cars: snapshots.flatMap(({ listings }) => listings),
      sizes: Object.fromEntries(
        snapshots.map(({ yard, listings }) => [yard.name, listings.length]),
      ),
      refused: findings.refused,
      skipped: findings.skipped.list(),
      warnings: findings.warnings.list(),
    };
  } finally {
    file.close();
  }
}
