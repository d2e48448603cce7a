export interface Streams {
  out: (text: string) => void;
  err: (text: string) => void;
  isInteractive: boolean;
}

/** Control characters, and those that reorder or break a line. */
const UNPRINTABLE = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;
const CLEAR_LINE = '\r\x1b[K';
const PROGRESS_EVERY_MS = { interactive: 200, log: 5_000 };

const escaped = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
const printable = (text: string): string => text.replace(UNPRINTABLE, escaped);

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** All that the commands print goes through here, so a yard's text never drives the terminal. */
export class Terminal {
  private lastProgress = Date.now();
  private showsProgress = false;

  constructor(private readonly streams: Streams) {}

  print(line = ''): void {
    this.clearProgress();
    this.streams.out(`${printable(line)}\n`);
  }

  complain(line: string): void {
    this.clearProgress();
    this.streams.err(`${printable(line)}\n`);
  }

  json(value: unknown): void {
    for (const line of JSON.stringify(value, null, 2).split('\n')) this.print(line);
  }

  /** Columns of numbers are set to the right. */
  table(header: string[], rows: (string | number)[][]): void {
    const texts = [header, ...rows].map((row) => row.map((cell) => cell.toLocaleString('en-US')));
    const widths = header.map((_, column) =>
      Math.max(...texts.map((row) => row[column]?.length ?? 0)),
    );
    for (const row of texts) {
      const cells = row.map((text, column) =>
        text[typeof rows[0]?.[column] === 'number' ? 'padStart' : 'padEnd'](widths[column] ?? 0),
      );
      this.print(cells.join('  ').trimEnd());
    }
  }

  /** Silent for a short job. It goes to standard error, and so never into `--json`. */
  progress(line: string): void {
    const { isInteractive, err } = this.streams;
    if (Date.now() - this.lastProgress < PROGRESS_EVERY_MS[isInteractive ? 'interactive' : 'log'])
      return;
    this.lastProgress = Date.now();
    this.showsProgress = isInteractive;
    err(isInteractive ? `${CLEAR_LINE}${printable(line)}` : `${printable(line)}\n`);
  }

  private clearProgress(): void {
    if (this.showsProgress) this.streams.err(CLEAR_LINE);
    this.showsProgress = false;
  }
}
