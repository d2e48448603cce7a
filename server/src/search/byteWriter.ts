const MOST_BYTES_PER_UNIT = 3;
export const WORD = 4;
const STRIDE = 8;

/** Each byte's two hex digits, as one number. */
const HEX_PAIRS = Uint16Array.from({ length: 256 }, (_, byte) =>
  Buffer.from(byte.toString(16).padStart(2, '0')).readUInt16LE(),
);
export const UUID_BYTES = 16;
const UUID_LENGTH = 36;
const DASH = 0x2d;
const ZERO = 0x30;

/** Gathers text as UTF-8. Copying bytes is cheaper than joining texts and encoding them. */
export class ByteWriter {
  length = 0;
  buffer = Buffer.alloc(0);
  view = new DataView(this.buffer.buffer);

  text(piece: string, encoding: 'utf8' | 'hex' = 'utf8'): void {
    this.makeRoom(piece.length * MOST_BYTES_PER_UNIT);
    this.length += this.buffer.write(piece, this.length, encoding);
  }

  /** A number of `WORD` bytes. */
  word(value: number): void {
    this.makeRoom(WORD);
    this.view.setUint32(this.length, value, true);
    this.length += WORD;
  }

  /** A whole number under 2³¹ as its digits, with zeros in front to make at least `least`. */
  digits(value: number, least = 1): void {
    let count = 1;
    for (let bound = 10; count < least || value >= bound; bound *= 10) count++;
    this.makeRoom(count);
    const { view, length } = this;
    for (let at = length + count - 1, rest = value; at >= length; at--, rest = (rest / 10) | 0) {
      view.setUint8(at, ZERO + (rest % 10));
    }
    this.length += count;
  }

  /** A UUID's bytes as its usual text. */
  uuid(source: DataView, start: number): void {
    this.makeRoom(UUID_LENGTH);
    const { view } = this;
    for (let byte = 0, at = this.length; byte < UUID_BYTES; byte++, at += 2) {
      if (byte === 4 || byte === 6 || byte === 8 || byte === 10) view.setUint8(at++, DASH);
      view.setUint16(at, HEX_PAIRS[source.getUint8(start + byte)] as number, true);
    }
    this.length += UUID_LENGTH;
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
