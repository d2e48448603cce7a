import {
  ATTRIBUTE_NAMES,
  compareValues,
  mapAttributes,
  type AttributeValue,
} from '@junkyard/contract';
import { entryOf } from '../../collections';
import { GROUP_NAMES, readGroup, type Group, type GroupFields } from '../../db/vehicleRows';
import { Fragments } from '../replies/fragments';
import { minuteOf, NO_DATE } from './vehicleList';

/** Numbers the distinct texts of one group of fields, and keeps each one's JSON. */
class Dictionary<Name extends Group> {
  readonly json = new Fragments();
  private readonly codes = new Map<string, number>();

  constructor(
    private readonly name: Name,
    private readonly onAdd?: (fields: GroupFields<Name>) => void,
  ) {}

  get size(): number {
    return this.codes.size;
  }

  codeOf(text: string): number {
    const known = this.codes.get(text);
    if (known !== undefined) return known;
    // A copy, since the text was cut from a long one that it would keep alive.
    const key = Buffer.from(text).toString();
    const fields = readGroup(this.name, key);
    this.onAdd?.(fields);
    const code = this.json.add(`,${JSON.stringify(fields).slice(1, -1)}`);
    this.codes.set(key, code);
    return code;
  }

  /** In the order of their codes. */
  texts(): string[] {
    return [...this.codes.keys()];
  }
}

const ROW_DIGITS = 10;

/** Keys sort as rows are walked: 2 before 10, in any case. */
export const rowKey = (label: string | null): string | null =>
  label?.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(ROW_DIGITS, '0')) ?? null;

/** A make and model as they are stored. */
export interface StoredModel {
  make: string;
  model: string;
  years: ModelYear[];
}

export interface ModelYear {
  code: number;
  year: number;
}

/** One attribute of every combination of attributes. */
export interface AttributeColumn {
  /** The distinct values. The first is null. */
  values: (AttributeValue | null)[];
  /** By a combination's code, the place of its value in `values`. */
  valueCodes: number[];
  /** The places in `values`, in the order in which values are listed. */
  inOrder: number[];
}

/**
 * The values that vehicles share, each under a small code. Entries are only ever added, so every
 * version of the index can use the same ones. They grow with the variety of vehicles, not their number.
 */
export class Dictionaries {
  readonly models: StoredModel[] = [];
  readonly attributes = mapAttributes((): AttributeColumn => ({
    values: [null],
    valueCodes: [],
    inOrder: [0],
  }));
  // Each is indexed by the codes of one group.
  readonly modelYears: ModelYear[] = [];
  readonly rowKeys: (string | null)[] = [];
  readonly addedMinutes: number[] = [];
  readonly isArrival: boolean[] = [];

  private readonly modelsByName = new Map<string, StoredModel>();

  readonly groups: { [Name in Group]: Dictionary<Name> } = {
    modelYear: new Dictionary('modelYear', (fields) => this.addModelYear(fields)),
    attributes: new Dictionary('attributes', (fields) => this.addCombination(fields)),
    row: new Dictionary('row', ({ row_label }) => this.rowKeys.push(rowKey(row_label))),
    dates: new Dictionary('dates', ({ added_at, added_known }) =>
      this.addedMinutes.push(added_known ? minuteOf(Date.parse(added_at)) : NO_DATE),
    ),
    origin: new Dictionary('origin', ({ is_arrival }) => this.isArrival.push(is_arrival)),
    wording: new Dictionary('wording'),
    details: new Dictionary('details'),
  };

  /** The same dictionaries, in the order of `GROUP_NAMES`. */
  readonly inOrder = GROUP_NAMES.map((name) => this.groups[name]);

  private addModelYear({ make, model, year }: GroupFields<'modelYear'>): void {
    const { years } = entryOf(this.modelsByName, `${make}\t${model}`, () => {
      const stored: StoredModel = { make, model, years: [] };
      this.models.push(stored);
      return stored;
    });
    const modelYear = { code: this.modelYears.length, year };
    years.push(modelYear);
    this.modelYears.push(modelYear);
  }

  private addCombination(fields: GroupFields<'attributes'>): void {
    for (const name of ATTRIBUTE_NAMES) {
      const { values, valueCodes, inOrder } = this.attributes[name];
      if (!values.includes(fields[name])) {
        inOrder.push(values.push(fields[name]) - 1);
        inOrder.sort((first, second) =>
          compareValues(name, values[first] ?? null, values[second] ?? null),
        );
      }
      valueCodes.push(values.indexOf(fields[name]));
    }
  }
}
