import { WORD, type ByteWriter } from './byteWriter';
import { widened } from './columns';

/** Far above the longest record. An address is a block's number and then an offset in it. */
const OFFSET_BITS = 16;
const BLOCK_BYTES = 1 << OFFSET_BITS;
/** Room comes in steps, so that what one record leaves often fits another. */
const ROOM_STEP = 8;
const CACHE_LINE = 64;
const USUAL_LENGTH = 2 * CACHE_LINE;

const roomFor = (length: number): number => Math.ceil((WORD + length) / ROOM_STEP) * ROOM_STEP;

/**
 * A few bytes for each slot, kept outside the JavaScript heap. As strings, a million of them would
 * lengthen every garbage collection, and let the heap grow to several times their size.
 */
export class Records {
  private readonly blocks: DataView[] = [];
  private addresses = new Uint32Array(0);
  private usedOfLastBlock = BLOCK_BYTES;
  private readonly vacantByRoom: (number[] | undefined)[] = [];

  /** The slot must be new or deleted. */
  set(slot: number, { buffer, length }: ByteWriter): void {
    const room = roomFor(length);
    this.addresses = widened(this.addresses, slot + 1);
    this.addresses[slot] = this.vacantByRoom[room]?.pop() ?? this.newAddress(room);
    const block = this.blockOf(slot);
    const start = this.startOf(slot);
    block.setUint32(start - WORD, length, true);
    buffer.copy(new Uint8Array(block.buffer), start, 0, length);
  }

  delete(slot: number): void {
    const room = roomFor(this.endOf(slot) - this.startOf(slot));
    (this.vacantByRoom[room] ??= []).push(this.addresses[slot] as number);
  }

  /**
   * Brings records into the processor's cache, where it can wait for many of them at once. The sum
   * only keeps the reads from being optimised away.
   */
  fetch(wanted: readonly { slot: number }[]): number {
    let sum = 0;
    for (const { slot } of wanted) {
      const block = this.blockOf(slot);
      const start = this.startOf(slot);
      for (let at = start; at < start + USUAL_LENGTH; at += CACHE_LINE) {
        sum += block.getUint8(at % BLOCK_BYTES);
      }
    }
    return sum;
  }

  blockOf(slot: number): DataView {
    return this.blocks[(this.addresses[slot] as number) >>> OFFSET_BITS] as DataView;
  }

  startOf(slot: number): number {
    return ((this.addresses[slot] as number) & (BLOCK_BYTES - 1)) + WORD;
  }

  endOf(slot: number): number {
    const start = this.startOf(slot);
    return start + this.blockOf(slot).getUint32(start - WORD, true);
  }

  private newAddress(room: number): number {
    if (this.usedOfLastBlock + room > BLOCK_BYTES) {
      this.blocks.push(new DataView(new ArrayBuffer(BLOCK_BYTES)));
      this.usedOfLastBlock = 0;
    }
    this.usedOfLastBlock += room;
    return (this.blocks.length - 1) * BLOCK_BYTES + this.usedOfLastBlock - room;
  }
}
