import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, unlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Row } from '../files/sheet';

const MOST_CHARACTERS_HELD = 4_000_000;

interface Group {
  held: string[];
  /** Offset and length, in turn, of each piece on disk. */
  pieces: number[];
}

// A clean cell holds no tab or line end, so rows need no escaping, which makes JSON slow.
const toLine = ({ line, damage, unterminated, cells }: Row): string =>
  [line, damage, unterminated, cells.join('\t')].join('\t');

function fromLine(text: string): Row {
  const fields = text.split('\t');
  const [line, damage, unterminated] = fields;
  return {
    line: Number(line),
    cells: fields.slice(3),
    damage: damage || undefined,
    unterminated: unterminated ? unterminated === 'true' : undefined,
  };
}

/** Sorts rows into groups, on disk once they are many, so that a file of any size fits in memory. */
export class Spool<Key> {
  private readonly groups = new Map<Key, Group>();
  private charactersHeld = 0;
  private file: number | undefined;
  private fileSize = 0;

  add(key: Key, row: Row): void {
    const group = this.groups.get(key) ?? { held: [], pieces: [] };
    this.groups.set(key, group);
    const text = toLine(row);
    group.held.push(text);
    this.charactersHeld += text.length;
    if (this.charactersHeld > MOST_CHARACTERS_HELD) this.spill();
  }

  read(key: Key): Row[] {
    const { held = [], pieces = [] } = this.groups.get(key) ?? {};
    const texts: string[] = [];
    for (let index = 0; this.file !== undefined && index < pieces.length; index += 2) {
      const bytes = Buffer.allocUnsafe(pieces[index + 1] ?? 0);
      readSync(this.file, bytes, { position: pieces[index] });
      texts.push(bytes.toString());
    }
    return texts
      .flatMap((text) => text.split('\n'))
      .concat(held)
      .map(fromLine);
  }

  close(): void {
    if (this.file !== undefined) closeSync(this.file);
    this.file = undefined;
  }

  private spill(): void {
    if (this.file === undefined) {
      const path = join(tmpdir(), `junkyard-${randomUUID()}`);
      this.file = openSync(path, 'wx+', 0o600);
      // With no name, it goes away however the process ends.
      unlinkSync(path);
    }
    for (const group of this.groups.values()) {
      if (group.held.length === 0) continue;
      const bytes = Buffer.from(group.held.join('\n'));
      writeFileSync(this.file, bytes);
      group.pieces.push(this.fileSize, bytes.length);
      group.held = [];
      this.fileSize += bytes.length;
    }
    this.charactersHeld = 0;
  }
}
