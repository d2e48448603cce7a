const MOST_BYTES_PER_UNIT = 3;
const WORD = 4;

/** Each byte's two hex digits, as one number. */
const HEX_PAIRS = Uint16Array.from({ length: 256 }, (_, byte) =>
  Buffer.from(byte.toString(16).padStart(2, '0')).readUInt16LE(),
);
export const UUID_BYTES = 16;
const UUID_LENGTH = 36;
const DASH = 0x2d;
const ZERO = 0x30;
const BILLION_DIGITS = 9;
const BILLION = 10 ** BILLION_DIGITS;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Gathers bytes. Copying ready-made UTF-8 is cheaper than joining texts and encoding them. */
export class ByteWriter {
  length = 0;
  private buffer = Buffer.alloc(0);
  view = viewOf(this.buffer);

  /** Takes `count` more bytes for the caller to fill through `view`, and gives where they start. */
  reserve(count: number): number {
    this.makeRoom(count);
    return (this.length += count) - count;
  }

  text(text: string, encoding: 'utf8' | 'hex' = 'utf8'): void {
    this.makeRoom(text.length * MOST_BYTES_PER_UNIT);
    this.length += this.buffer.write(text, this.length, encoding);
  }

  /** One ASCII character. */
  char(char: string): void {
    const at = this.reserve(1);
    this.view.setUint8(at, char.charCodeAt(0));
  }

  /** A whole number as its digits, with zeros in front to make at least `least`. */
  digits(value: number, least = 1): void {
    if (value >= BILLION) {
      const billions = Math.floor(value / BILLION);
      this.digits(billions);
      return this.digits(value - billions * BILLION, BILLION_DIGITS);
    }
    let count = 1;
    for (let bound = 10; count < least || value >= bound; bound *= 10) count++;
    const start = this.reserve(count);
    const { view } = this;
    for (let at = start + count - 1, rest = value | 0; at >= start; at--, rest = (rest / 10) | 0) {
      view.setUint8(at, ZERO + (rest % 10));
    }
  }

  /** A UUID's bytes as its usual text. */
  uuid(source: DataView, start: number): void {
    let at = this.reserve(UUID_LENGTH);
    const { view } = this;
    for (let byte = 0; byte < UUID_BYTES; byte++, at += 2) {
      if (byte === 4 || byte === 6 || byte === 8 || byte === 10) view.setUint8(at++, DASH);
      view.setUint16(at, HEX_PAIRS[source.getUint8(start + byte)] as number, true);
    }
  }

  /** For a few dozen bytes, a loop beats a call to `Buffer.copy`. */
  copy(source: DataView, start: number, end: number): void {
    const shift = this.reserve(end - start) - start;
    const { view } = this;
    let at = start;
    for (; at + WORD <= end; at += WORD) view.setInt32(at + shift, source.getInt32(at, true), true);
    for (; at < end; at++) view.setUint8(at + shift, source.getUint8(at));
  }

  clear(): void {
    this.length = 0;
  }

  /** A copy, since the writer may be used again while a reply is still being sent. */
  written(): Buffer {
    const copy = Buffer.allocUnsafeSlow(this.length);
    this.buffer.copy(copy);
    return copy;
  }

  private makeRoom(more: number): void {
    if (this.length + more <= this.buffer.length) return;
    const wider = Buffer.alloc((this.length + more) * 2);
    wider.set(this.buffer);
    this.buffer = wider;
    this.view = viewOf(wider);
  }
}
