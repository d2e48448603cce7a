const MOST_BYTES_PER_UNIT = 3;
export const WORD = 4;
const STRIDE = 8;

/** Gathers text as UTF-8. Copying bytes is cheaper than joining texts and encoding them. */
export class ByteWriter {
  length = 0;
  buffer = Buffer.alloc(0);
  view = new DataView(this.buffer.buffer);

  text(piece: string): void {
    this.makeRoom(piece.length * MOST_BYTES_PER_UNIT);
    this.length += this.buffer.write(piece, this.length);
  }

  /** A number of `WORD` bytes. */
  word(value: number): void {
    this.makeRoom(WORD);
    this.view.setUint32(this.length, value, true);
    this.length += WORD;
  }

  /** A whole number as its digits. */
  digits(value: number): void {
    if (value >= 10) this.digits(Math.floor(value / 10));
    this.makeRoom(1);
    this.view.setUint8(this.length++, 0x30 + (value % 10));
  }

  /**
   * Copies UTF-8 eight bytes at a time, which for short pieces beats a call to `Buffer.copy`. No
   * eight bytes of UTF-8 read as NaN, the one float whose bits may change on the way.
   */
  copy(source: DataView, start: number, end: number): void {
    this.makeRoom(end - start);
    const { view } = this;
    const shift = this.length - start;
    if (end - start < STRIDE) {
      for (let at = start; at < end; at++) view.setUint8(at + shift, source.getUint8(at));
    } else {
      const last = end - STRIDE;
      for (let at = start; at < last; at += STRIDE) {
        view.setFloat64(at + shift, source.getFloat64(at, true), true);
      }
      view.setFloat64(last + shift, source.getFloat64(last, true), true);
    }
    this.length = end + shift;
  }

  clear(): void {
    this.length = 0;
  }

  /** A copy, since the writer may be used again while a reply is still being sent. */
  written(): Buffer {
    const copy = Buffer.allocUnsafe(this.length);
    this.buffer.copy(copy);
    return copy;
  }

  private makeRoom(more: number): void {
    if (this.length + more > this.buffer.length) this.widen((this.length + more) * 2);
  }

  private widen(length: number): void {
    const wider = Buffer.alloc(length);
    wider.set(this.buffer);
    this.buffer = wider;
    this.view = new DataView(wider.buffer);
  }
}
