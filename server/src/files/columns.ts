import { entryOf } from '../collections';
import { looseKey } from '../inventory/records';
import { quoted, valueOf } from './cells';
import { FileProblem } from './sheet';

export interface FieldSpec {
  /** Headers for it without spaces or punctuation, as patterns, the surest first. */
  headers: string[];
  /** Whether a value belongs here. Of several columns, one whose values fit is preferred. */
  fits?: (value: string) => boolean;
  /** Headers that mean other things in other files. Such a column counts only if its values agree. */
  doubtful?: { headers: string; agree: (values: readonly string[]) => boolean };
}

/** What a kind of file holds. */
export interface Layout<Field extends string> {
  fields: Record<Field, FieldSpec>;
  /** Each entry needs one of its fields, and is reported by the first. */
  required: Field[][];
  /** The order of the columns in a file that has no header, where there is a usual one. */
  usualOrder?: Field[];
}

export type Columns<Field extends string> = Partial<Record<Field, number>>;

/** The operator's `--column field=Header` choices. An empty header turns a field off. */
export type Choices = Record<string, string>;

/** How well a header names a field: the lower the rank, the better. */
type Ranks<Field> = Map<Field, number>;

const PREFIX = '(?:vehicle|veh|car|auto|unit|is|has)?';
const SUFFIX = '(?:number|num|nbr|no|name|description|desc|text|value|label){0,2}';
const RANKS_PER_SPELLING = 100;
const DOUBTFUL_RANK = 1_000;

export const headerKey = (header: string): string =>
  looseKey(header.slice(0, 100).replace(/# *$/, ' number'));

/** Whole; without a note, as in "VIN / Part Type"; the last two steps of a path; the last one. */
function spellingsOf(header: string): string[] {
  const steps = header.split('.');
  const parts = [header, header.split(/[/([]/)[0], steps.slice(-2).join('.'), steps.at(-1)];
  return parts.map((part = '') => headerKey(part));
}

const patternsOf = (header: string): RegExp[] => [
  new RegExp(`^(?:${header})$`),
  new RegExp(`^${PREFIX}(?:${header})${SUFFIX}$`),
];

/** Finds the columns of a layout by their headers, and by their values where headers leave doubt. */
export class ColumnFinder<Field extends string> {
  private readonly patterns: { field: Field; pattern: RegExp; rank: number }[];
  private readonly ranks = new Map<string, Ranks<Field>>();
  private readonly fields: Field[];

  constructor(
    readonly layout: Layout<Field>,
    readonly choices: Choices,
  ) {
    this.fields = Object.keys(layout.fields) as Field[];
    const unknown = Object.keys(choices).find((field) => !this.fields.includes(field as Field));
    if (unknown !== undefined) {
      throw new FileProblem(
        `--column knows no field ${quoted(unknown)}. The fields are ${this.fields.join(', ')}`,
      );
    }
    this.patterns = this.fields.flatMap((field) => {
      const { headers, doubtful } = layout.fields[field];
      const ranked = (patterns: RegExp[], first: number): typeof this.patterns =>
        patterns.map((pattern, index) => ({ field, pattern, rank: first + index }));
      return [
        ...ranked(headers.flatMap(patternsOf), 0),
        ...ranked(doubtful ? patternsOf(doubtful.headers) : [], DOUBTFUL_RANK),
      ];
    });
  }

  private rank(header: string): Ranks<Field> {
    const ranks: Ranks<Field> = new Map();
    const keys = spellingsOf(header);
    for (const [field, choice] of Object.entries(this.choices) as [Field, string][]) {
      if (choice && headerKey(choice) === keys[0]) ranks.set(field, choice === header ? 0 : 1);
    }
    // The first spelling that names any field settles what the header means.
    for (const [spelling, key] of keys.entries()) {
      if (ranks.size > 0) break;
      if (keys.indexOf(key) < spelling) continue;
      const matches = this.patterns.filter(({ pattern }) => pattern.test(key));
      for (const { field, rank } of matches) {
        if (ranks.has(field) || field in this.choices) continue;
        ranks.set(field, rank + spelling * RANKS_PER_SPELLING);
      }
      if (matches.length > 0) break;
    }
    return ranks;
  }

  private ranksOf(header: string): Ranks<Field> {
    return entryOf(this.ranks, header, () => this.rank(header));
  }

  /** The columns that could be the field, the likeliest first. */
  private candidates(header: readonly string[], field: Field): { column: number; rank: number }[] {
    return header
      .flatMap((cell, column) => {
        const rank = this.ranksOf(cell).get(field);
        return rank === undefined ? [] : { column, rank };
      })
      .sort((a, b) => a.rank - b.rank);
  }

  /** How many fields a row names, were it the header. */
  readonly score = (cells: readonly string[]): number =>
    cells.filter((cell) => this.ranksOf(cell).size > 0).length;

  /** Whether the needed fields are all named. A field's stand-in must also fit its value, if given. */
  readonly isHeader = (cells: readonly string[], values?: readonly string[]): boolean => {
    const fits = (field: Field, column: number): boolean =>
      !values || (this.layout.fields[field].fits?.(values[column] ?? '') ?? true);
    return this.layout.required.every((group) =>
      group.some((field, place) =>
        cells.some(
          (cell, column) =>
            this.ranksOf(cell).has(field) &&
            (place === 0 || field in this.choices || fits(field, column)),
        ),
      ),
    );
  };

  isDoubtful(field: Field, header: string): boolean {
    return (this.ranksOf(header).get(field) ?? 0) >= DOUBTFUL_RANK;
  }

  /** 2 when the column's values fit the field, 1 when it has none, 0 when they do not, -1 for never. */
  private merit(field: Field, header: string, values: string[]): number {
    const { fits, doubtful } = this.layout.fields[field];
    const isDoubtful = this.isDoubtful(field, header);
    if (isDoubtful && !doubtful?.agree(values)) return -1;
    if (values.length === 0) return 1;
    return isDoubtful || !fits || values.filter(fits).length >= values.length / 2 ? 2 : 0;
  }

  /** Gives each field a column of its own. Throws when one that is needed has none. */
  find(header: readonly string[], sample: readonly string[][]): Columns<Field> {
    const columns: Columns<Field> = {};
    const owners = new Map<number, { field: Field; merit: number }>();
    for (const field of this.fields) {
      const candidates = this.candidates(header, field);
      if (field in this.choices) {
        if (candidates[0]) columns[field] = candidates[0].column;
        continue;
      }
      const [best] = candidates
        // A column that does not fit its first field may still be another's.
        .filter(({ column }) => !owners.get(column)?.merit)
        .map(({ column }) => {
          const values = sample.flatMap((cells) => valueOf(cells[column]) ?? []);
          return { column, merit: this.merit(field, header[column] ?? '', values) };
        })
        .sort((a, b) => b.merit - a.merit);
      if (!best || best.merit < 0) continue;
      const earlier = owners.get(best.column);
      if (earlier) delete columns[earlier.field];
      owners.set(best.column, { field, merit: best.merit });
      columns[field] = best.column;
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
