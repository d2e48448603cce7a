export interface LineNote {
  line: number;
  reason: string;
}

export interface RefusedYard {
  name: string;
  reason: string;
}

const MOST_NOTES_KEPT = 10_000;

/** Notes on lines. All are counted, and the first are kept. */
export class LineNotes {
  private readonly kept: LineNote[] = [];
  total = 0;

  readonly add = (line: number, reason: string): void => {
    if (++this.total <= MOST_NOTES_KEPT) this.kept.push({ line, reason });
  };

  list(): LineNote[] {
    return this.kept.toSorted((a, b) => a.line - b.line);
  }
}

/** What was wrong with a file, short of the whole of it. */
export class Findings {
  readonly refused: RefusedYard[] = [];
  readonly skipped = new LineNotes();
  /** Rows that were loaded without one of their values. */
  readonly warnings = new LineNotes();
}
