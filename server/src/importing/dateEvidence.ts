import { quoted } from '../files/cells';
import { orderShownBy } from '../files/dates';
import { FileProblem } from '../files/sheet';

type Order = 'mdy' | 'dmy';

/** One date in the other order, or this share of them, is a slip of the hand. More is a mixed file. */
const MOST_DISSENT = 0.1;
/** In a file that is day first, three dates in five show it. */
const LEAST_DAY_FIRST = 0.2;

/** Collects what a file's dates show about the order of day and month. */
export class DateEvidence {
  private readonly counts = { mdy: 0, dmy: 0, either: 0 };
  private readonly examples: Partial<Record<Order, { cell: string; line: number }>> = {};
  private dayFirstVaries = false;

  add(cell: string, line: number): void {
    const order = orderShownBy(cell);
    if (order === undefined) return;
    this.counts[order]++;
    if (order === 'either') return;
    const example = (this.examples[order] ??= { cell, line });
    if (order === 'dmy' && cell !== example.cell) this.dayFirstVaries = true;
  }

  private example(order: Order): string {
    const { cell = '', line = 0 } = this.examples[order] ?? {};
    return `${quoted(cell)} on line ${line}`;
  }

  /** The order for a yard with this convention. Undefined when nothing settles it. */
  order(convention: 'mdy' | undefined): Order | undefined {
    const { mdy, dmy, either } = this.counts;
    const areSlips = (count: number): boolean => count <= Math.max(1, (mdy + dmy) * MOST_DISSENT);
    if (mdy + dmy === 0 || (convention && areSlips(dmy))) return convention;
    if (mdy === dmy || !areSlips(Math.min(mdy, dmy))) {
      throw new FileProblem(
        `its dates are both month first (${this.example('mdy')}) and day first (${this.example('dmy')}). Correct them, or set --date-order`,
      );
    }
    if (mdy > dmy) return 'mdy';
    const isProven =
      either === 0 || (this.dayFirstVaries && dmy >= (dmy + either) * LEAST_DAY_FIRST);
    if (isProven || !convention) return 'dmy';
    throw new FileProblem(
      `a few of its dates are day first (${this.example('dmy')}), and the rest could be either. Set --date-order dmy or --date-order mdy`,
    );
  }
}
