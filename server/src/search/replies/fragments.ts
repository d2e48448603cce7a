import { ByteWriter } from './byteWriter';

/** Ready-made fragments of JSON, numbered from 0 in the order in which they are added. */
export class Fragments {
  private readonly encoded = new ByteWriter();
  /** Where each fragment starts, and then where the last one ends. */
  private readonly bounds = [0];

  add(text: string): number {
    this.encoded.text(text);
    return this.bounds.push(this.encoded.length) - 2;
  }

  write(writer: ByteWriter, code: number): void {
    writer.copy(this.encoded.view, this.bounds[code] as number, this.bounds[code + 1] as number);
  }
}
