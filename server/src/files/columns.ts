import { looseKey } from '../inventory/records';
import { quoted, valueOf } from './cells';
import { FileProblem } from './sheet';

export interface FieldSpec {
  /** Headers for it without spaces or punctuation, as patterns, the surest first. */
  headers: string[];
  /** For headers that mean different things in different files: whether a value belongs here. */
  fits?: (value: string) => boolean;
}

/** What a kind of file holds. */
export interface Layout<Field extends string> {
  fields: Record<Field, FieldSpec>;
  /** Each entry needs one of its fields, and is reported by the first. */
  required: Field[][];
}

export type Columns<Field extends string> = Partial<Record<Field, number>>;

/** The operator's `--column field=Header` choices. An empty header turns a field off. */
export type Choices = Record<string, string>;

const PREFIX = '(?:vehicle|veh|car|auto|unit|is|has)?';
const SUFFIX = '(?:number|num|nbr|no|name|description|desc|text|value|label)?';

const headerKey = (header: string): string => looseKey(header.replace(/# *$/, ' number'));

/** Finds the columns of a layout by their headers, and by their values where headers leave doubt. */
export class ColumnFinder<Field extends string> {
  private readonly patterns: [Field, RegExp[]][];

  constructor(
    private readonly layout: Layout<Field>,
    private readonly choices: Choices,
  ) {
    const fields = Object.keys(layout.fields) as Field[];
    const unknown = Object.keys(choices).find((field) => !fields.includes(field as Field));
    if (unknown !== undefined) {
      throw new FileProblem(
        `--column knows no field ${quoted(unknown)}. The fields are ${fields.join(', ')}`,
      );
    }
    this.patterns = fields.map((field) => [
      field,
      layout.fields[field].headers.flatMap((header) => [
        new RegExp(`^(?:${header})$`),
        new RegExp(`^${PREFIX}(?:${header})${SUFFIX}$`),
      ]),
    ]);
  }

  /** For each field, the columns that could be it, the likeliest first. */
  private candidates(header: readonly string[]): Map<Field, number[]> {
    // Whole; then without a note, as in "VIN / Part Type"; then the last step of a JSON path.
    const spellings = [
      (cell: string) => cell,
      (cell: string) => cell.split(/[/([]/)[0] ?? '',
      (cell: string) => cell.split('.').at(-1) ?? '',
    ].map((part) => header.map((cell) => headerKey(part(cell.slice(0, 100)))));
    const [whole = []] = spellings;
    const where = (keys: string[], test: (key: string) => boolean): number[] =>
      keys.flatMap((key, column) => (test(key) ? [column] : []));
    const isKnownWhole = (column: number): boolean =>
      this.patterns.some(([, patterns]) => patterns.some((one) => one.test(whole[column] ?? '')));
    const chosen = Object.values(this.choices).map(headerKey);

    return new Map(
      this.patterns.map(([field, patterns]) => {
        const choice = this.choices[field];
        if (choice !== undefined) {
          const exact = where([...header], (cell) => cell === choice);
          return [
            field,
            choice
              ? [...exact, ...where(whole, (key) => key === headerKey(choice))].slice(0, 1)
              : [],
          ];
        }
        const found = spellings.flatMap((keys) =>
          patterns
            .flatMap((pattern) => where(keys, (key) => pattern.test(key)))
            .filter((column) => keys === whole || !isKnownWhole(column)),
        );
        return [
          field,
          [...new Set(found)].filter((column) => !chosen.includes(whole[column] ?? '')),
        ];
      }),
    );
  }

  /** How many fields a row names, were it the header. */
  readonly score = (cells: readonly string[]): number =>
    new Set([...this.candidates(cells).values()].flat()).size;

  /** Whether the needed fields are all named. A field's stand-in must also fit its value, if given. */
  readonly isHeader = (cells: readonly string[], values?: readonly string[]): boolean => {
    const candidates = this.candidates(cells);
    const fits = (field: Field, column: number): boolean =>
      !values || (this.layout.fields[field].fits?.(values[column] ?? '') ?? true);
    return this.layout.required.every((group) =>
      group.some((field, rank) =>
        candidates.get(field)?.some((column) => rank === 0 || fits(field, column)),
      ),
    );
  };

  /** Gives each field a column of its own. Throws when one that is needed has none. */
  find(header: readonly string[], sample: readonly string[][]): Columns<Field> {
    const columns: Columns<Field> = {};
    const taken = new Set<number>();
    for (const [field, candidates] of this.candidates(header)) {
      const isChosen = this.choices[field] !== undefined;
      const { fits } = this.layout.fields[field];
      const merit = (column: number): number => {
        const values = sample.flatMap((cells) => valueOf(cells[column]) ?? []);
        if (values.length === 0) return 1;
        return !fits || values.filter(fits).length >= values.length / 2 ? 2 : 0;
      };
      const free = candidates.filter((column) => isChosen || !taken.has(column));
      const [best] = free.sort((a, b) => merit(b) - merit(a));
      if (best === undefined) continue;
      columns[field] = best;
      // A column that does not fit may still be another field's.
      if (merit(best) > 0) taken.add(best);
    }
    for (const [field, column] of Object.entries(columns) as [Field, number][]) {
      const rivals = (Object.keys(columns) as Field[]).filter((other) => columns[other] === column);
      if (rivals.at(-1) !== field && this.choices[field] === undefined) delete columns[field];
    }
    this.refuseMissing(header, columns);
    return columns;
  }

  private refuseMissing(header: readonly string[], columns: Columns<Field>): void {
    const present = `Its columns are ${header.filter(Boolean).slice(0, 40).map(quoted).join(', ')}`;
    for (const [field, choice] of Object.entries(this.choices)) {
      if (choice && columns[field as Field] === undefined) {
        throw new FileProblem(`it has no column ${quoted(choice)} for ${field}. ${present}`);
      }
    }
    const missing = this.layout.required
      .filter((group) => group.every((field) => columns[field] === undefined))
      .map(([field]) => field);
    if (missing.length === 0) return;
    throw new FileProblem(
      `it has no ${missing.join(' or ')} column. ${present}. Name one with --column ${missing[0]}=HEADER`,
    );
  }
}
