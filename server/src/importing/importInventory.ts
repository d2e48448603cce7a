import { ColumnFinder } from '../files/columns';
import { openPage, type ReadOptions } from '../files/page';
import { FileProblem } from '../files/sheet';
import { describeColumns } from '../files/table';
import type { YardDirectory, YardEntry } from '../inventory/directory';
import type { FailedAttempt, Snapshot } from '../inventory/records';
import type { ImportResult } from '../inventory/snapshot';
import { assignByName, assignToYard, type YardRows } from './assignment';
import { attemptsOf, originOf, vanishedYards, yardsFrom, type Failure } from './attempts';
import { ImportReport } from './report';
import { RowGroups } from './rowGroups';
import { snapshotOf, type SnapshotOptions } from './snapshots';
import { onPage, type RowSource } from './source';
import { sourceTables } from './sourceTables';
import { vehicleLayout } from './vehicleLayout';
import { YardLookup } from './yardLookup';

/** Where snapshots go. Whatever it throws is a fault of its own, and stops the import. */
export interface Destination {
  listYards(): Promise<YardDirectory<YardEntry>>;
  importSnapshot(yard: YardEntry, snapshot: Snapshot): Promise<ImportResult | { refusal: string }>;
  recordFailure(attempt: FailedAttempt): Promise<unknown>;
}

export interface ImportOptions extends ReadOptions, Pick<SnapshotOptions, 'asOf' | 'dateOrder'> {
  yard?: string;
  dryRun?: boolean;
  onProgress?: (step: string) => void;
}

/** One is being written, one compared and one read. */
const YARDS_UNDER_WAY = 3;

class Import {
  readonly report = new ImportReport();
  private readonly lookup: YardLookup;
  private readonly target: YardEntry | undefined;
  private readonly rows: RowGroups;
  private readonly origin: string;
  private readonly accepted = new Set<YardEntry>();

  constructor(
    private readonly source: RowSource,
    private readonly destination: Destination,
    private readonly yards: readonly YardEntry[],
    private readonly options: ImportOptions,
  ) {
    this.lookup = new YardLookup(yards);
    this.target = options.yard === undefined ? undefined : this.lookup.find(options.yard);
    this.rows = new RowGroups(this.lookup, this.target);
    this.origin = originOf(source, new Date());
  }

  async run(): Promise<void> {
    const { options, report, source } = this;
    if (options.yard !== undefined && !this.target) {
      report.findings.refused.push({
        name: options.yard,
        reason: this.lookup.whyNotFound(options.yard),
      });
      return;
    }
    let shares: YardRows[] | undefined;
    try {
      await report.findings.refusing(source.name, async () => {
        shares = await this.read();
      });
      if (shares) await this.send(shares);
    } finally {
      this.rows.close();
    }
    if (report.fault !== undefined) return;
    const failures = shares
      ? [...this.refusedYards(), ...this.noteVanished()]
      : this.refusedSource();
    if (options.dryRun) return;
    try {
      for (const attempt of attemptsOf(failures)) await this.destination.recordFailure(attempt);
    } catch (error) {
      report.fault = `${(error as Error).message}. What went wrong is not recorded for "junkyard status"`;
    }
  }

  private async read(): Promise<YardRows[]> {
    const { lookup, options, report, rows, target } = this;
    options.onProgress?.('Reading');
    const { findings } = report;
    const finder = new ColumnFinder(vehicleLayout(lookup.knows), options.choices ?? {});
    const { pages, shortfall } = await this.source.read((document) => {
      options.onProgress?.(`Reading ${document.name}`);
      return openPage(document, finder, options);
    });
    let count = 0;
    const onRows = (more: number): void =>
      options.onProgress?.(`Read ${(count += more).toLocaleString('en-US')} rows`);
    for (const from of sourceTables(pages, finder, lookup, findings)) {
      report.columns = { ...describeColumns(from.table), ...report.columns };
      await onPage(from.page, () => rows.add(from, onRows));
    }
    if (shortfall && !options.force) throw new FileProblem(shortfall);
    const context = { rows, lookup, findings };
    return target ? assignToYard(target, context) : assignByName(context);
  }

  private async send(shares: YardRows[]): Promise<void> {
    const { options, report } = this;
    const underWay: Promise<void>[] = [];
    for (const [index, share] of shares.entries()) {
      options.onProgress?.(`Importing yard ${index + 1} of ${shares.length}, ${share.yard.name}`);
      underWay.push(this.sendYard(share, underWay.at(-1)));
      if (underWay.length === YARDS_UNDER_WAY) await underWay.shift();
      if (report.fault !== undefined) break;
    }
    await Promise.all(underWay);
  }

  /** Sends at once, and reports after `earlier`, so that yards keep the order of the rows. */
  private async sendYard(share: YardRows, earlier?: Promise<void>): Promise<void> {
    const { asOf, dateOrder, force, dryRun, choices } = this.options;
    const { report, origin } = this;
    const { yard } = share;
    try {
      await report.findings.refusing(yard.name, async () => {
        const rows = snapshotOf(
          share,
          this.rows,
          { asOf, dateOrder, isDateChosen: Boolean(choices?.added) },
          report.findings,
        );
        const snapshot = { ...rows, as_of: asOf, force, dry_run: dryRun, feed: origin };
        const result = await this.destination.importSnapshot(yard, snapshot).finally(() => earlier);
        if ('refusal' in result) throw new FileProblem(result.refusal);
        report.addYard(yard.name, result);
        this.accepted.add(yard);
      });
    } catch (error) {
      report.fault ??= `${(error as Error).message}. The import stopped at ${yard.name}; it is safe to run it again`;
    }
    await earlier;
  }

  /** The known yards that the rows name, rightly or not. */
  private namedYards(): Set<YardEntry> {
    if (this.target) return new Set([this.target]);
    return new Set(this.rows.all.flatMap(({ words }) => this.lookup.named(words)));
  }

  private refusedSource(): Failure[] {
    const reason = this.report.findings.refused.at(-1)?.reason ?? '';
    const named = this.namedYards();
    return [...(named.size > 0 ? named : yardsFrom(this.origin, this.yards))].map((yard) => ({
      yard,
      reason,
    }));
  }

  private refusedYards(): Failure[] {
    const unsettled = [...this.namedYards()].filter((yard) => !this.accepted.has(yard));
    return this.report.findings.refused.flatMap(({ name, reason }) =>
      this.lookup
        .named(name)
        .filter((yard) => unsettled.includes(yard))
        .map((yard) => ({ yard, reason, feed: this.origin })),
    );
  }

  private noteVanished(): Failure[] {
    if (this.target) return [];
    const reason = `it is no longer in ${this.source.name}`;
    return vanishedYards(this.origin, this.namedYards(), this.yards).map((yard) => {
      this.report.findings.warnings.add(
        0,
        `${yard.name}: ${reason}, so its cars stay as they were`,
      );
      return { yard, reason };
    });
  }
}

/** Makes the inventory of each yard that a source names match its rows, and says what happened. */
export async function importInventory(
  source: RowSource,
  destination: Destination,
  options: ImportOptions,
): Promise<ImportReport> {
  const { items, sample } = await destination.listYards();
  const run = new Import(source, destination, items, options);
  if (sample) {
    const reason =
      'the server holds sample data. Add real yards with "junkyard yards FILE", which replaces it';
    run.report.findings.refused.push({ name: source.name, reason });
  } else {
    await run.run();
  }
  return run.report;
}
