const MOST_BYTES_PER_UNIT = 3;
const WORD = 4;

/** Gathers text as UTF-8. Copying bytes is cheaper than joining texts and encoding them. */
export class ByteWriter {
  length = 0;
  private buffer = Buffer.alloc(0);
  private words = new DataView(this.buffer.buffer);

  text(piece: string): void {
    this.makeRoom(piece.length * MOST_BYTES_PER_UNIT);
    this.length += this.buffer.write(piece, this.length);
  }

  /** For a short piece, a loop over whole words beats a call to `Buffer.copy`. */
  copy({ words: source }: ByteWriter, start: number, end: number): void {
    this.makeRoom(end - start);
    const { words } = this;
    for (let from = start, to = this.length; from < end; from += WORD, to += WORD) {
      words.setInt32(to, source.getInt32(from, true), true);
    }
    this.length += end - start;
  }

  clear(): void {
    this.length = 0;
  }

  /** A copy, since the writer may be used again while a reply is still being sent. */
  written(): Buffer {
    return Buffer.from(this.buffer.subarray(0, this.length));
  }

  /** Keeps a word to spare, as a copy's last word may run past the piece's end. */
  private makeRoom(more: number): void {
    const needed = this.length + more + WORD;
    if (needed <= this.buffer.length) return;
    const wider = Buffer.alloc(needed * 2);
    wider.set(this.buffer);
    this.buffer = wider;
    this.words = new DataView(wider.buffer);
  }
}
