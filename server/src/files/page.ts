import { looseKey } from '../inventory/records';
import { quoted } from './cells';
import { ColumnFinder, type Choices, type Layout } from './columns';
import { fileDocument, type Document } from './document';
import { readContent } from './formats';
import { combined, type Paging } from './paging';
import { FileProblem, MAX_COLUMNS, type Content } from './sheet';
import { headerScore, openTable, type Table } from './table';

export interface ReadOptions {
  choices?: Choices;
  sheet?: string;
  /** The selector of a web page's cards or tables. */
  rows?: string;
  /** Take a file that looks cut short. */
  force?: boolean;
}

/** One file or reply, which may be all of a list or a part of it. */
export interface Page<Field extends string>
  extends Pick<Document, 'name' | 'base'>, Pick<Content, 'absence' | 'frame'> {
  /** Those that have the layout's columns: one, but for several sheets or sections. */
  tables: Table<Field>[];
  paging: Paging;
}

export async function openPage<Field extends string>(
  document: Document,
  finder: ColumnFinder<Field>,
  { sheet: sheetName, rows, force = false }: ReadOptions,
): Promise<Page<Field>> {
  const { sheets, paging, absence, frame } = await readContent(document, {
    isHeader: (names, values) => finder.isHeader(names.slice(0, MAX_COLUMNS), values),
    score: (cells) => headerScore(finder, cells),
    chosen: Object.values(finder.choices),
    rows,
    force,
  });
  const { name, base } = document;
  const page: Page<Field> = {
    name,
    base,
    tables: [],
    paging: combined(paging, document.paging),
    absence,
    frame,
  };
  if (absence) return page;

  const chosen = sheets.filter(({ name }) => !sheetName || looseKey(name) === looseKey(sheetName));
  if (chosen.length === 0)
    throw new FileProblem(`it has no sheet ${quoted(sheetName ?? 'that is visible')}`);
  let problem: FileProblem | undefined;
  for (const sheet of chosen) {
    try {
      const table = await openTable(sheet, finder, force);
      if (table) page.tables.push(table);
    } catch (error) {
      if (!(error instanceof FileProblem)) throw error;
      problem ??= error;
    }
  }
  if (page.tables.length > 0) return page;
  if (problem) throw problem;
  return { ...page, absence: { kind: 'blank', reason: 'it is empty' } };
}

export function severalSheets(tables: readonly { name: string }[]): FileProblem {
  const names = tables.map(({ name }) => quoted(name)).join(', ');
  return new FileProblem(`several sheets could be the list: ${names}. Choose one with --sheet`);
}

/** The one table of a file. */
export async function openOnlyTable<Field extends string>(
  path: string,
  layout: Layout<Field>,
  options: ReadOptions,
): Promise<Table<Field>> {
  const finder = new ColumnFinder(layout, options.choices ?? {});
  const { tables, absence } = await openPage(await fileDocument(path), finder, options);
  if (absence) throw new FileProblem(absence.reason);
  const [table] = tables;
  if (!table || tables.length > 1) throw severalSheets(tables);
  return table;
}
