import { groupBy } from '../collections';
import { quoted } from '../files/cells';
import type { ColumnFinder } from '../files/columns';
import { severalSheets } from '../files/page';
import { SAMPLE_ROWS, spread, type Table } from '../files/table';
import type { Findings } from './findings';
import type { SourceTable } from './rowGroups';
import type { SourcePage } from './source';
import type { VehicleField } from './vehicleLayout';
import type { YardLookup } from './yardLookup';

type Finder = ColumnFinder<VehicleField>;

/** One short page says little about a doubtful column, so pages with one header are judged together. */
function agreeOnColumns(tables: Table<VehicleField>[], finder: Finder): void {
  for (const alike of groupBy(tables, ({ header }) => header.join('\t')).values()) {
    const [first, second] = alike;
    if (!first || !second) continue;
    const sample = spread(
      alike.flatMap((table) => table.sample),
      SAMPLE_ROWS,
    );
    const columns = finder.find(first.header, sample);
    for (const table of alike) Object.assign(table, { sample, columns });
  }
}

/** A selector that matches nothing gives a column of blanks, and no other sign. */
function warnOfBlankChoices(
  tables: Table<VehicleField>[],
  finder: Finder,
  { warnings }: Findings,
): void {
  if (tables.every(({ sample }) => sample.length === 0)) return;
  for (const [field, choice] of Object.entries(finder.choices) as [VehicleField, string][]) {
    const hasValue = tables.some(({ sample, columns }) =>
      sample.some((cells) => cells[columns[field] ?? -1]),
    );
    if (choice && !hasValue)
      warnings.add(
        0,
        `${quoted(choice)}, chosen for ${field}, is blank on the rows that were checked`,
      );
  }
}

/** The tables of all pages. A sheet, or a table under a heading, may be named after its yard. */
export function sourceTables(
  pages: SourcePage[],
  finder: Finder,
  lookup: YardLookup,
  findings: Findings,
): SourceTable[] {
  const all = pages.flatMap(({ tables }) => tables);
  agreeOnColumns(all, finder);
  warnOfBlankChoices(all, finder, findings);
  const severalUnnamed = pages.find(
    ({ tables }) => tables.length > 1 && !tables.every(({ name }) => lookup.inHeading(name)),
  )?.tables;
  if (severalUnnamed) {
    if (!severalUnnamed.every(({ isSection }) => isSection)) throw severalSheets(severalUnnamed);
    const names = severalUnnamed
      .slice(0, 5)
      .map(({ name }) => quoted(name))
      .join(', ');
    findings.warnings.add(
      0,
      `${severalUnnamed.length} tables (${names}) are read as one list. To read only one, give its selector with --rows`,
    );
  }
  return pages.flatMap(({ tables, name, base, yard }) =>
    tables.map((table) => {
      const { header, columns } = table;
      const isNamedByYard = columns.yard === undefined && !('yard' in finder.choices);
      return {
        table,
        page: pages.length > 1 ? name : undefined,
        base,
        yard: yard ?? (isNamedByYard ? lookup.inHeading(table.name) : ''),
        isYardChosen: 'yard' in finder.choices,
        isEngineInNotes: finder.isDoubtful('engine', header[columns.engine ?? -1] ?? ''),
      };
    }),
  );
}
