import { COUNTS, type ImportReport } from '../importing/report';
import { findingsAsJson, MOST_LINES_SHOWN, printColumns, printFindings } from './report';
import { counted, type Terminal } from './terminal';

export function importAsJson({ yards, findings, unrecognised, fault }: ImportReport): object {
  return { yards, ...findingsAsJson(findings), unrecognised, error: fault };
}

function printYards(terminal: Terminal, { yards }: ImportReport): void {
  if (yards.length === 0) return;
  const rows = yards.map((yard) => [yard.name, ...COUNTS.map((count) => yard[count])]);
  const totals = COUNTS.map((count) => yards.reduce((sum, yard) => sum + yard[count], 0));
  if (rows.length > 1) rows.push([`All ${rows.length} yards`, ...totals]);
  terminal.table(['Yard', 'Added', 'Updated', 'Removed', 'Relisted', 'Unchanged'], rows);
}

function printUnknownNames(terminal: Terminal, { unrecognised: names }: ImportReport): void {
  if (names.length === 0) return;
  terminal.print(
    `${counted(names.length, 'name')} not in the catalogue, kept as listed (see "junkyard alias --help"):`,
  );
  for (const { make, model, count } of names.slice(0, MOST_LINES_SHOWN)) {
    terminal.print(`  "${make}" "${model}": ${counted(count, 'car')}`);
  }
  if (names.length > MOST_LINES_SHOWN) terminal.print('  and more, which --json lists');
}

export function printImport(terminal: Terminal, report: ImportReport, dryRun?: boolean): void {
  printColumns(terminal, report.columns);
  printYards(terminal, report);
  printUnknownNames(terminal, report);
  printFindings(terminal, report.findings, dryRun);
  if (report.fault !== undefined) terminal.complain(`junkyard: ${report.fault}.`);
}
