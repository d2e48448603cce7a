import type { Choices } from '../files/columns';
import type { ImportResult, UnrecognisedName } from '../inventory/snapshot';
import { Findings } from './findings';

export const COUNTS = ['added', 'updated', 'removed', 'relisted', 'unchanged'] as const;

/** What became of an import. */
export class ImportReport {
  readonly findings = new Findings();
  readonly yards: ({ name: string } & Pick<ImportResult, (typeof COUNTS)[number]>)[] = [];
  columns: Choices = {};
  /** Why it stopped part way, through no fault of the list. */
  fault?: string;
  private readonly names = new Map<string, UnrecognisedName>();

  addYard(name: string, result: ImportResult): void {
    const { added, updated, removed, relisted, unchanged, repeated, unrecognised } = result;
    this.yards.push({ name, added, updated, removed, relisted, unchanged });
    if (repeated > 0) {
      const rows = repeated === 1 ? '1 row' : `${repeated} rows`;
      this.findings.warnings.add(0, `${name}: ${rows} listed a car again, and counted once`);
    }
    for (const { make, model, count } of unrecognised) {
      const key = `${make}\t${model}`;
      this.names.set(key, { make, model, count: count + (this.names.get(key)?.count ?? 0) });
    }
  }

  get unrecognised(): UnrecognisedName[] {
    return [...this.names.values()].sort((a, b) => b.count - a.count);
  }

  get isSuccess(): boolean {
    return this.findings.refused.length === 0 && this.fault === undefined;
  }
}
