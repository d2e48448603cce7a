const MOST_BYTES_PER_UNIT = 3;
const WORD = 4;

/** Each number's two digits in a base, as one number. */
const pairsIn = (base: number): Uint16Array =>
  Uint16Array.from({ length: base * base }, (_, value) =>
    Buffer.from(value.toString(base).padStart(2, '0')).readUInt16LE(),
  );
const HEX_PAIRS = pairsIn(16);
const DIGIT_PAIRS = pairsIn(10);
const ZERO = 0x30;
const BILLION_DIGITS = 9;
const BILLION = 10 ** BILLION_DIGITS;

export const UUID_BYTES = 16;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const UUID = viewOf(Buffer.from('"xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx"'));
const UUID_PAIRS_AT = [1, 3, 5, 7, 10, 12, 15, 17, 20, 22, 25, 27, 29, 31, 33, 35];
const TIME = viewOf(Buffer.from('hh:mm:ss.sssZ"'));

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
    let rest = value | 0;
    for (let at = start + count - 2; at >= start; at -= 2, rest = (rest / 100) | 0) {
      view.setUint16(at, DIGIT_PAIRS[rest % 100] as number, true);
    }
    if (count % 2 === 1) view.setUint8(start, ZERO + rest);
  }

  /** A UUID's bytes as its JSON. */
  uuid(source: DataView, start: number): void {
    const at = this.length;
    this.copy(UUID, 0, UUID.byteLength);
    const { view } = this;
    for (let byte = 0; byte < UUID_BYTES; byte++) {
      const pair = HEX_PAIRS[source.getUint8(start + byte)] as number;
      view.setUint16(at + (UUID_PAIRS_AT[byte] as number), pair, true);
    }
  }

  /** The end of an instant's JSON, from the milliseconds since midnight. */
  timeOfDay(ms: number): void {
    const at = this.length;
    this.copy(TIME, 0, TIME.byteLength);
    const { view } = this;
    const pairOf = (unit: number, most: number): number =>
      DIGIT_PAIRS[((ms / unit) | 0) % most] as number;
    view.setUint16(at, pairOf(3_600_000, 24), true);
    view.setUint16(at + 3, pairOf(60_000, 60), true);
    view.setUint16(at + 6, pairOf(1000, 60), true);
    view.setUint16(at + 9, pairOf(10, 100), true);
    view.setUint8(at + 11, ZERO + ((ms | 0) % 10));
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
