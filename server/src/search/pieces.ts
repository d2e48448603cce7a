import { ByteWriter } from './byteWriter';

/** Ready-made pieces of text, each under a small number, so that a million cars can share them. */
export class Pieces {
  private readonly encoded = new ByteWriter();
  /** Where each piece starts, and then where the last one ends. */
  private readonly bounds = [0];

  add(text: string): number {
    this.encoded.text(text);
    return this.bounds.push(this.encoded.length) - 2;
  }

  write(writer: ByteWriter, code: number): void {
    writer.copy(this.encoded.view, this.bounds[code] as number, this.bounds[code + 1] as number);
  }
}
