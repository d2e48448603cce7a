import type { Alias } from '../catalogue';
import { FileProblem } from '../files/sheet';
import type { AliasesResult, AliasResult } from '../inventory/aliases';
import { connect, Declined, type OperatorCall, type ServerOptions } from './client';
import { counted, type Terminal } from './terminal';

export interface AliasOptions extends ServerOptions {
  file?: string;
  remove?: boolean;
  dryRun?: boolean;
}

const listedAs = (alias: Alias): string => `${alias.listedMake} ${alias.listedModel}`.trim();
const meaning = (alias: Alias): string => `${alias.make} ${alias.model}`.trim();

function aliasFrom(names: string[], remove: boolean): Partial<Alias> {
  const [first = '', second = '', make, model] = names.map((name) => name.trim());
  if (remove && [1, 2].includes(names.length)) return { listedMake: first, listedModel: second };
  if (!remove && names.length === 2)
    return { listedMake: first, listedModel: '', make: second, model: '' };
  if (!remove && names.length === 4) return { listedMake: first, listedModel: second, make, model };
  const forms = remove
    ? 'LISTED_MAKE [LISTED_MODEL]'
    : 'LISTED_MAKE LISTED_MODEL MAKE MODEL, LISTED_MAKE MAKE, or a file';
  throw new Error(`Give ${forms}. Quote a name that has spaces`);
}

async function teachFile(
  path: string,
  call: OperatorCall,
  dryRun?: boolean,
): Promise<AliasesResult> {
  const { readAliasFile } = await import('../importing/aliasFile');
  let rows: Awaited<ReturnType<typeof readAliasFile>> = [];
  try {
    rows = await readAliasFile(path);
    return await call('POST', '/aliases', {
      items: rows.map(({ alias }) => alias),
      dry_run: dryRun,
    });
  } catch (error) {
    if (!(error instanceof FileProblem || error instanceof Declined)) throw error;
    const reason = error.message.replace(
      /^alias (\d+)/,
      (_, place) => `line ${rows[Number(place) - 1]?.line}`,
    );
    throw new Error(`${path}: ${reason.replace(/\.$/, '')}. No alias was changed`);
  }
}

function printAliases(terminal: Terminal, aliases: Alias[]): void {
  terminal.table(
    ['Listed as', 'Means'],
    aliases.map((alias) => [listedAs(alias), meaning(alias)]),
  );
}

export async function aliasCommand(
  names: string[],
  options: AliasOptions,
  terminal: Terminal,
): Promise<void> {
  const { remove = false, dryRun, json } = options;
  const call = await connect(options);
  const path = options.file ?? (names.length === 1 && !remove ? names[0] : undefined);
  if (options.file !== undefined && (remove || names.length > 0))
    throw new Error('Give --file alone, with no names and no --remove');
  if (path !== undefined) {
    const result = await teachFile(path, call, dryRun);
    if (json) return terminal.json(result);
    printAliases(terminal, result.items);
    terminal.print(
      `${result.items.length} taught, ${counted(result.renamed, 'listed car')} renamed.`,
    );
    if (dryRun) terminal.print('Dry run: nothing was changed.');
    return;
  }
  if (names.length === 0 && !remove) {
    const list = await call<{ items: Alias[] }>('GET', '/aliases');
    if (json) terminal.json(list);
    else if (list.items.length === 0)
      terminal.print('No aliases yet. See "junkyard alias --help".');
    else printAliases(terminal, list.items);
    return;
  }
  const body = { ...aliasFrom(names, remove), dry_run: dryRun };
  const result = await call<AliasResult>(remove ? 'DELETE' : 'PUT', '/aliases', body);
  const { alias, renamed } = result;
  if (json) {
    terminal.json(result);
  } else {
    const means = remove ? 'no longer means' : 'now means';
    terminal.print(
      `"${listedAs(alias)}" ${means} ${meaning(alias)}. ${counted(renamed, 'listed car')} renamed.`,
    );
    if (dryRun) terminal.print('Dry run: nothing was changed.');
  }
}
