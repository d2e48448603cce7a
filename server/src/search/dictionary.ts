import { ByteWriter } from './byteWriter';

/** Gives each distinct text a small number, so that a million cars can share one copy of it. */
export class Dictionary {
  private readonly encoded = new ByteWriter();
  /** Where each text starts, and then where the last one ends. */
  private readonly bounds = [0];
  private readonly codes = new Map<string, number>();

  code(text: string): number {
    let code = this.codes.get(text);
    if (code === undefined) {
      code = this.codes.size;
      this.codes.set(text, code);
      this.encoded.text(text);
      this.bounds.push(this.encoded.length);
    }
    return code;
  }

  write(writer: ByteWriter, code: number): void {
    writer.copy(this.encoded, this.bounds[code] as number, this.bounds[code + 1] as number);
  }
}
