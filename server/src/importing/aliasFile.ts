import type { Alias } from '../catalogue';
import { labelOf } from '../files/cells';
import type { Layout } from '../files/columns';
import { openOnlyTable, type ReadOptions } from '../files/page';
import { FileProblem } from '../files/sheet';
import { rowsOf } from '../files/table';
import { aliasSchema, looseKey, MAX_ALIASES_PER_FILE } from '../inventory/records';
import { undoDate } from './listing';

const LISTED = '(?:(?:as)?listed(?:as)?|from|yards?|raw|original)';
const MEANT = '(?:to|means|real|correct|catalog(?:ue)?)?';

const LAYOUT: Layout<keyof Alias> = {
  fields: {
    listedMake: { headers: [`${LISTED}make|make${LISTED}`] },
    listedModel: { headers: [`${LISTED}model|model${LISTED}`] },
    make: { headers: [`${MEANT}make`] },
    model: { headers: [`${MEANT}model`] },
  },
  required: [['listedMake', 'listedModel'], ['make']],
  usualOrder: ['listedMake', 'listedModel', 'make', 'model'],
};

/** A file's aliases with their lines. One bad row refuses them all, so that none is left half taught. */
export async function readAliasFile(
  path: string,
  options: ReadOptions = {},
): Promise<{ line: number; alias: Alias }[]> {
  const table = await openOnlyTable(path, LAYOUT, options);
  const rows = await rowsOf(table);
  if (rows.length === 0) throw new FileProblem('it is empty: it has a header and no aliases');
  if (rows.length > MAX_ALIASES_PER_FILE)
    throw new FileProblem(`it has over ${MAX_ALIASES_PER_FILE} aliases. Split it`);
  const bySpelling = new Map<string, { line: number; alias: Alias }>();
  for (const { line, cells, damage } of rows) {
    const refuse = (reason: string): never => {
      throw new FileProblem(`line ${line}: ${reason}`);
    };
    if (damage) refuse(damage);
    const cellOf = (field: keyof Alias): string => cells[table.columns[field] ?? -1] ?? '';
    // A yard may really list "UNKNOWN" or "N/A".
    const name = (field: keyof Alias): string =>
      undoDate(labelOf(cellOf(field))) ?? (field.startsWith('listed') ? cellOf(field) : '');
    const alias = {
      listedMake: name('listedMake'),
      listedModel: name('listedModel'),
      make: name('make'),
      model: name('model'),
    };
    if (!alias.make) refuse('it does not say which make the spelling means');
    const issue = aliasSchema.safeParse(alias).error?.issues[0];
    if (issue) refuse(`${issue.path.join()}: ${issue.message}`);
    const key = `${looseKey(alias.listedMake)}\t${looseKey(alias.listedModel)}`;
    const earlier = bySpelling.get(key);
    const meaningOf = ({ make, model }: Alias): string => looseKey(make + model);
    if (earlier && meaningOf(earlier.alias) !== meaningOf(alias))
      refuse(`line ${earlier.line} gives this spelling another meaning`);
    bySpelling.set(key, earlier ?? { line, alias });
  }
  return [...bySpelling.values()];
}
