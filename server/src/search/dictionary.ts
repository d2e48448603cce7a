/** Gives each distinct text a small number, so that a million cars can share one copy of it. */
export class Dictionary {
  private readonly texts: string[] = [];
  private readonly codes = new Map<string, number>();

  code(text: string): number {
    let code = this.codes.get(text);
    if (code === undefined) {
      code = this.texts.push(text) - 1;
      this.codes.set(text, code);
    }
    return code;
  }

  text(code: number): string {
    return this.texts[code] as string;
  }
}
