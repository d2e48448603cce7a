import { basename } from 'node:path';
import { Findings } from '../importing/findings';
import { readYardsFile } from '../importing/yardsFile';
import type { YardDirectory, YardEntry } from '../inventory/directory';
import type { YardOutcome } from '../inventory/yards';
import { connect } from './client';
import { findingsAsJson, printColumns, printFindings, type FileOptions } from './report';
import { counted, type Terminal } from './terminal';

function printOutcomes(terminal: Terminal, yards: YardOutcome[], wasSample: boolean): void {
  const changed = yards.filter(({ outcome }) => outcome !== 'unchanged');
  for (const { name, outcome } of changed) terminal.print(`  ${name}: ${outcome}`);
  const added = changed.filter(({ outcome }) => outcome === 'added').length;
  terminal.print(
    `${counted(added, 'yard')} added, ${changed.length - added} updated, ${yards.length - changed.length} unchanged.`,
  );
  if (wasSample && added > 0) terminal.print('Real yards replace the sample data.');
}

/** Gives whether every yard was accepted. */
export async function yardsCommand(
  path: string,
  options: FileOptions,
  terminal: Terminal,
): Promise<boolean> {
  const call = await connect(options);
  const { sample } = await call<YardDirectory<YardEntry>>('GET', '/yards');
  const findings = new Findings();
  const yards: YardOutcome[] = [];

  await findings.refusing(basename(path), async () => {
    const { records, columns } = await readYardsFile(
      path,
      { ...options, choices: options.column },
      findings,
    );
    if (!options.json) printColumns(terminal, columns);
    const request = { items: records, force: options.force, dry_run: options.dryRun };
    for (const yard of (await call<{ items: YardOutcome[] }>('POST', '/yards', request)).items) {
      if (yard.outcome === 'refused')
        findings.refused.push({ name: yard.name, reason: yard.reason });
      else yards.push(yard);
    }
  });

  if (options.json) {
    terminal.json({
      yards: yards.map(({ name, outcome }) => ({ name, outcome })),
      ...findingsAsJson(findings),
    });
  } else {
    if (yards.length > 0) printOutcomes(terminal, yards, sample);
    printFindings(terminal, findings, options.dryRun);
  }
  return findings.refused.length === 0;
}
