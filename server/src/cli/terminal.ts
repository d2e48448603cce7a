export interface Streams {
  input: () => AsyncIterable<Buffer>;
  out: (text: string) => void;
  err: (text: string) => void;
  isInteractive: boolean;
}

/** Control characters, and those that reorder or break a line. */
const UNPRINTABLE = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;
const CLEAR_LINE = '\r\x1b[K';
const PROGRESS_EVERY_MS = 200;
const LONGEST_PROGRESS = 70;

const escaped = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
const printable = (text: string): string => text.replace(UNPRINTABLE, escaped);

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** All that the commands print goes through here, so a yard's text never drives the terminal. */
export class Terminal {
  private work?: { step: string; since: number; shownAt: number; timer: NodeJS.Timeout };
  private readonly concealers = new Map<string, (text: string) => string>();

  constructor(private readonly streams: Streams) {}

  input(): AsyncIterable<Buffer> {
    return this.streams.input();
  }

  print(line = ''): void {
    this.clearProgress();
    this.streams.out(`${printable(this.hidden(line))}\n`);
  }

  complain(line: string): void {
    this.clearProgress();
    this.streams.err(`${printable(this.hidden(line))}\n`);
  }

  json(value: unknown): void {
    const text = JSON.stringify(
      value,
      (_, inner: unknown) => (typeof inner === 'string' ? this.hidden(inner) : inner),
      2,
    );
    this.clearProgress();
    this.streams.out(`${text.split('\n').map(printable).join('\n')}\n`);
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

  /** Hides a feed's secrets in all that is printed from now on. */
  conceal(name: string, hide: (text: string) => string): void {
    this.concealers.set(name, hide);
  }

  /** Says what is under way, on a terminal, once it has taken a moment. The next print clears it. */
  readonly progress = (step: string): void => {
    if (!this.streams.isInteractive) return;
    const now = Date.now();
    this.work ??= {
      step,
      since: now,
      shownAt: now,
      timer: setInterval(this.showProgress, PROGRESS_EVERY_MS).unref(),
    };
    this.work.step = step;
    // A long stretch of reading gives the timer no turn.
    if (now - this.work.shownAt >= PROGRESS_EVERY_MS) this.showProgress();
  };

  private readonly showProgress = (): void => {
    if (!this.work) return;
    const { step, since } = this.work;
    this.work.shownAt = Date.now();
    // A line that wraps could not be cleared.
    this.streams.err(
      `${CLEAR_LINE}${printable(step).slice(0, LONGEST_PROGRESS)} (${Math.round((Date.now() - since) / 1000)} s)`,
    );
  };

  private clearProgress(): void {
    if (!this.work) return;
    clearInterval(this.work.timer);
    if (this.work.shownAt > this.work.since) this.streams.err(CLEAR_LINE);
    this.work = undefined;
  }

  private hidden(text: string): string {
    return [...this.concealers.values()].reduce((rest, hide) => hide(rest), text);
  }
}
