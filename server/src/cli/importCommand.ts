import { basename } from 'node:path';
import type { DateOrder } from '../files/dates';
import { fileDocument } from '../files/document';
import { importInventory } from '../importing/importInventory';
import { documentSource, type NamedDocument } from '../importing/source';
import { connect } from './client';
import { serverDestination } from './destination';
import { importAsJson, printImport } from './importReport';
import type { FileOptions } from './report';
import type { Terminal } from './terminal';

export interface ImportFlags extends FileOptions {
  yard?: string;
  asOf?: string;
  dateOrder?: DateOrder;
}

const isAddress = (input: string): boolean => /^https?:\/\//i.test(input);

async function documentsOf(inputs: string[], terminal: Terminal): Promise<NamedDocument[]> {
  const fetched = inputs.some(isAddress)
    ? (await import('../feeds/addressDocument')).addressDocuments()
    : undefined;
  return [...new Set(inputs)].map((input) => {
    if (fetched && isAddress(input)) return fetched(input);
    if (input !== '-') return { name: basename(input), get: () => fileDocument(input) };
    const name = 'standard input';
    return { name, get: () => Promise.resolve({ name, chunks: terminal.input() }) };
  });
}

/** Gives whether every yard was accepted. */
export async function importCommand(
  inputs: string[],
  flags: ImportFlags,
  terminal: Terminal,
): Promise<boolean> {
  const source = documentSource(await documentsOf(inputs, terminal));
  const destination = serverDestination(await connect(flags));
  const options = { ...flags, choices: flags.column, onProgress: terminal.progress };
  const report = await importInventory(source, destination, options);
  if (flags.json) terminal.json(importAsJson(report));
  else printImport(terminal, report, flags.dryRun);
  return report.isSuccess;
}
