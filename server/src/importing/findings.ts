import { FileProblem } from '../files/sheet';

export interface LineNote {
  /** Of several files or pages, the one that has the line. */
  page?: string;
  /** 0 for a note on the whole. */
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

  readonly add = (line: number, reason: string, page?: string): void => {
    if (++this.total <= MOST_NOTES_KEPT) this.kept.push({ ...(page && { page }), line, reason });
  };

  list(): LineNote[] {
    return this.kept.toSorted(
      (a, b) =>
        (a.page ?? '').localeCompare(b.page ?? '', 'en', { numeric: true }) || a.line - b.line,
    );
  }
}

/** What was wrong with a file. */
export class Findings {
  readonly refused: RefusedYard[] = [];
  readonly skipped = new LineNotes();
  /** Rows that were imported without one of their values. */
  readonly warnings = new LineNotes();

  /** Runs `work`, and counts a file or a yard that it cannot use as refused. */
  async refusing(name: string, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!(error instanceof FileProblem)) throw error;
      this.refused.push({ name, reason: error.message });
    }
  }
}
