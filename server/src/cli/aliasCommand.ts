import type { Alias } from '../catalogue';
import type { AliasResult } from '../inventory/aliases';
import { connect, type ServerOptions } from './client';
import { counted, type Terminal } from './terminal';

export interface AliasOptions extends ServerOptions {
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
    : 'LISTED_MAKE LISTED_MODEL MAKE MODEL, or LISTED_MAKE MAKE';
  throw new Error(`Give ${forms}. Quote a name that has spaces`);
}

export async function aliasCommand(
  names: string[],
  options: AliasOptions,
  terminal: Terminal,
): Promise<void> {
  const { remove = false, dryRun, json } = options;
  const call = await connect(options);
  if (names.length === 0 && !remove) {
    const list = await call<{ items: Alias[] }>('GET', '/aliases');
    if (json) terminal.json(list);
    else if (list.items.length === 0)
      terminal.print('No aliases yet. See "junkyard alias --help".');
    else
      terminal.table(
        ['Listed as', 'Means'],
        list.items.map((alias) => [listedAs(alias), meaning(alias)]),
      );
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
