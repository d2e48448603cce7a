import { ByteWriter } from './byteWriter';

/** Ready-made pieces of text, each under a small number, so that a million cars can share them. */
export class Pieces {
  private readonly encoded = new ByteWriter();
  /** Where each piece starts, and then where the last one ends. */
  private readonly bounds = [0];
  private readonly vacantByLength: (number[] | undefined)[] = [];

  add(text: string): number {
    const vacant = this.vacantByLength[Buffer.byteLength(text)]?.pop();
    if (vacant !== undefined) {
      this.encoded.buffer.write(text, this.bounds[vacant] as number);
      return vacant;
    }
    this.encoded.text(text);
    return this.bounds.push(this.encoded.length) - 2;
  }

  /** Leaves its number and its room to the next piece of the same length. */
  delete(code: number): void {
    const length = (this.bounds[code + 1] as number) - (this.bounds[code] as number);
    (this.vacantByLength[length] ??= []).push(code);
  }

  write(writer: ByteWriter, code: number): void {
    writer.copy(this.encoded.view, this.bounds[code] as number, this.bounds[code + 1] as number);
  }
}
