import type { DateOrder } from '../files/dates';
import { Findings } from '../files/findings';
import { InventoryFile, type YardSnapshot } from '../files/inventoryFile';
import { FileProblem } from '../files/sheet';
import { YardLookup } from '../files/yardLookup';
import type { YardDirectory, YardEntry } from '../inventory/directory';
import type { Snapshot } from '../inventory/records';
import type { LoadResult, UnrecognisedName } from '../inventory/snapshot';
import { connect, Declined, type OperatorCall } from './client';
import {
  findingsAsJson,
  MOST_LINES_SHOWN,
  printColumns,
  printFindings,
  withFile,
  type FileOptions,
} from './report';
import { counted, type Terminal } from './terminal';

export interface ImportOptions extends FileOptions {
  yard?: string;
  asOf?: string;
  dateOrder?: DateOrder;
}

const COUNTS = ['added', 'updated', 'removed', 'relisted', 'unchanged'] as const;
/** One is being written, one compared and one read from the file. */
const YARDS_UNDER_WAY = 3;

/** What the server made of the yards sent so far. */
class ImportRun {
  readonly findings = new Findings();
  readonly yards: ({ name: string } & Pick<LoadResult, (typeof COUNTS)[number]>)[] = [];
  private readonly names = new Map<string, UnrecognisedName>();
  hasStopped = false;

  constructor(
    private readonly call: OperatorCall,
    private readonly options: ImportOptions,
  ) {}

  /** Sends at once, and records the outcome after `earlier`, so that yards keep the file's order. */
  async send(
    { yard: { id, name }, ...cars }: YardSnapshot,
    earlier?: Promise<void>,
  ): Promise<void> {
    const { asOf, force, dryRun } = this.options;
    const snapshot: Snapshot = { ...cars, as_of: asOf, force, dry_run: dryRun };
    try {
      const result = await this.call<LoadResult>('PUT', `/yards/${id}/snapshot`, snapshot).finally(
        () => earlier,
      );
      const { unrecognised, repeated, ...counts } = result;
      this.yards.push({ name, ...counts });
      if (repeated > 0) {
        this.findings.warnings.add(
          0,
          `${name}: ${counted(repeated, 'row')} listed a car again, and counted once`,
        );
      }
      for (const { make, model, count } of unrecognised) {
        const key = `${make}\t${model}`;
        this.names.set(key, { make, model, count: count + (this.names.get(key)?.count ?? 0) });
      }
    } catch (error) {
      this.hasStopped ||= !(error instanceof Declined);
      const rest = this.hasStopped ? '. The load stopped here; it is safe to run it again' : '';
      this.findings.refused.push({ name, reason: `${(error as Error).message}${rest}` });
    }
  }

  unrecognised(): UnrecognisedName[] {
    return [...this.names.values()].sort((a, b) => b.count - a.count);
  }
}

function printRun(terminal: Terminal, run: ImportRun): void {
  if (run.yards.length === 0) return;
  const rows = run.yards.map((yard) => [yard.name, ...COUNTS.map((count) => yard[count])]);
  const totals = COUNTS.map((count) => run.yards.reduce((sum, yard) => sum + yard[count], 0));
  if (rows.length > 1) rows.push([`All ${rows.length} yards`, ...totals]);
  terminal.table(['Yard', 'Added', 'Updated', 'Removed', 'Relisted', 'Unchanged'], rows);

  const names = run.unrecognised();
  if (names.length === 0) return;
  terminal.print(
    `${counted(names.length, 'name')} not in the catalogue, kept as listed (see "junkyard alias --help"):`,
  );
  for (const { make, model, count } of names.slice(0, MOST_LINES_SHOWN)) {
    terminal.print(`  "${make}" "${model}": ${counted(count, 'car')}`);
  }
  if (names.length > MOST_LINES_SHOWN) terminal.print('  and more, which --json lists');
}

/** Gives whether every yard was accepted. */
export async function importCommand(
  path: string,
  options: ImportOptions,
  terminal: Terminal,
): Promise<boolean> {
  const call = await connect(options);
  const { items, sample } = await call<YardDirectory<YardEntry>>('GET', '/yards');
  const run = new ImportRun(call, options);
  const { findings } = run;
  const file = new InventoryFile(
    new YardLookup(items),
    { ...options, choices: options.column },
    findings,
  );

  await withFile(path, findings, async () => {
    if (sample) {
      throw new FileProblem(
        'the server holds sample data. Add real yards with "junkyard yards FILE", which replaces it',
      );
    }
    let rowsRead = 0;
    await file.read(path, (count) =>
      terminal.progress(`Read ${counted((rowsRead += count), 'row')}`),
    );
    let sent = 0;
    const underWay: Promise<void>[] = [];
    for (const snapshot of file.snapshots()) {
      terminal.progress(`Loading yard ${++sent} of ${file.yardCount}`);
      underWay.push(run.send(snapshot, underWay.at(-1)));
      if (underWay.length === YARDS_UNDER_WAY) await underWay.shift();
      if (run.hasStopped) break;
    }
    await underWay.at(-1);
  }).finally(() => file.close());

  if (options.json) {
    terminal.json({
      yards: run.yards,
      ...findingsAsJson(findings),
      unrecognised: run.unrecognised(),
    });
  } else {
    printColumns(terminal, file.columns);
    printRun(terminal, run);
    printFindings(terminal, findings, options.dryRun);
  }
  return findings.refused.length === 0;
}
