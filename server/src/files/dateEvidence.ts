import { quoted } from './cells';
import { orderShownBy } from './dates';
import { FileProblem } from './sheet';

/** A date or two in the other order are slips of the hand. More, and the file mixes both. */
const MOST_DISSENT = 0.1;

/** Collects what a file's dates show about the order of day and month. */
export class DateEvidence {
  private readonly seen = { mdy: { count: 0, example: '' }, dmy: { count: 0, example: '' } };

  add(cell: string, line: number): void {
    const order = orderShownBy(cell);
    if (order !== 'mdy' && order !== 'dmy') return;
    if (this.seen[order].count++ === 0)
      this.seen[order].example = `${quoted(cell)} on line ${line}`;
  }

  /** Undefined when no date settles it. */
  order(): 'mdy' | 'dmy' | undefined {
    const { mdy, dmy } = this.seen;
    const total = mdy.count + dmy.count;
    if (total === 0) return undefined;
    if (Math.min(mdy.count, dmy.count) <= total * MOST_DISSENT)
      return mdy.count > dmy.count ? 'mdy' : 'dmy';
    throw new FileProblem(
      `its dates are both month first (${mdy.example}) and day first (${dmy.example}). Correct them, or set --date-order`,
    );
  }
}
