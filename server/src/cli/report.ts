import type { Choices } from '../files/columns';
import type { Findings, LineNote, LineNotes, RefusedYard } from '../importing/findings';
import type { ServerOptions } from './client';
import { counted, type Terminal } from './terminal';

export interface FileOptions extends ServerOptions {
  column?: Choices;
  sheet?: string;
  rows?: string;
  force?: boolean;
  dryRun?: boolean;
}

export const MOST_LINES_SHOWN = 20;

function withOverflow(notes: LineNotes): LineNote[] {
  const list = notes.list();
  const more = notes.total - list.length;
  return more > 0 ? [...list, { line: 0, reason: `and ${counted(more, 'more row')}` }] : list;
}

export function findingsAsJson({ refused, skipped, warnings }: Findings): {
  refused: RefusedYard[];
  skipped: LineNote[];
  warnings?: LineNote[];
} {
  return {
    refused,
    skipped: withOverflow(skipped),
    ...(warnings.total > 0 && { warnings: withOverflow(warnings) }),
  };
}

export function printColumns(terminal: Terminal, columns: Choices): void {
  const pairs = Object.entries(columns).map(([field, header]) => `${field}=${header}`);
  if (pairs.length > 0) terminal.print(`Columns: ${pairs.join(', ')}`);
}

export function printFindings(terminal: Terminal, findings: Findings, dryRun?: boolean): void {
  const sections = [
    [`Skipped ${counted(findings.skipped.total, 'row')}:`, findings.skipped],
    [`${counted(findings.warnings.total, 'warning')}:`, findings.warnings],
  ] as const;
  for (const [title, notes] of sections) {
    if (notes.total === 0) continue;
    terminal.print(title);
    for (const { page, line, reason } of notes.list().slice(0, MOST_LINES_SHOWN)) {
      terminal.print(
        line > 0 ? `  ${page ? `${page}, ` : ''}line ${line}: ${reason}` : `  ${reason}`,
      );
    }
    if (notes.total > MOST_LINES_SHOWN) {
      terminal.print(`  and ${notes.total - MOST_LINES_SHOWN} more, which --json lists`);
    }
  }
  for (const { name, reason } of findings.refused) terminal.complain(`Refused ${name}: ${reason}.`);
  if (dryRun) terminal.print('Dry run: nothing was changed.');
}
