import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import initSqlJs from 'sql.js';
import { entryOf, groupBy } from '../../src/collections';

/** vPIC's numbers for the elements that are read. */
const ELEMENTS = {
  5: 'body',
  9: 'cylinders',
  11: 'cc',
  13: 'liters',
  14: 'doors',
  18: 'engine',
  24: 'fuel',
  28: 'model',
  34: 'series',
  38: 'trim',
  66: 'secondFuel',
  129: 'engineNotes',
} as const;

/** What vPIC says of one pattern or one engine, in its own words. */
export type Filing = Partial<Record<(typeof ELEMENTS)[keyof typeof ELEMENTS] | 'make', string>>;

export interface SchemaUse {
  makerCode: string;
  schema: number;
  yearFrom: number;
  yearTo: number | null;
}

export interface Vpic {
  uses: SchemaUse[];
  /** By schema, then by keys. */
  filings: Map<number, Map<string, Filing>>;
  engines: Map<string, Filing>;
}

interface ElementRow {
  element: keyof typeof ELEMENTS;
  value: string;
}

/** Cars, trucks, buses (large vans), multipurpose and incomplete vehicles. */
const USES = `
  select w.Wmi makerCode, u.VinSchemaId schema, u.YearFrom yearFrom, u.YearTo yearTo
  from Wmi w join Wmi_VinSchema u on u.WmiId = w.Id
  where w.VehicleTypeId in (2, 3, 5, 7, 10) and length(w.Wmi) = 3 order by 1, 3 desc, 2 desc`;

const VALUE = `p.ElementId element, trim(case
  when p.ElementId = 28 then (select Name from Model where Id = p.AttributeId)
  when p.ElementId = 5 then (select Name from BodyStyle where Id = p.AttributeId)
  when p.ElementId in (24, 66) then (select Name from FuelType where Id = p.AttributeId)
  else p.AttributeId end) value`;
const IS_READ = `p.ElementId in (${Object.keys(ELEMENTS).join()})`;

/** Reads vPIC's tables from a gzipped SQLite file. */
export async function readVpic(path: string): Promise<Vpic> {
  const database = new (await initSqlJs()).Database(gunzipSync(readFileSync(path)));
  const select = <Row>(sql: string): Row[] => {
    const rows: Row[] = [];
    const statement = database.prepare(sql);
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  };
  for (const table of ['Model', 'Make', 'BodyStyle', 'FuelType']) {
    database.run(`create index ${table}ById on ${table} (Id)`);
  }
  const makes = new Map(
    select<{ id: number; name: string }>(
      'select ModelId id, Name name from Make_Model join Make on Make.Id = MakeId',
    ).map(({ id, name }) => [id, name]),
  );

  const filings: Vpic['filings'] = new Map();
  for (const row of select<ElementRow & { schema: number; keys: string; id: string }>(`
    select VinSchemaId schema, Keys keys, AttributeId id, ${VALUE} from Pattern p
    where ${IS_READ} and VinSchemaId in (select schema from (${USES})) order by p.Id`)) {
    const schema = entryOf(filings, row.schema, () => new Map());
    const filing = entryOf(schema, row.keys, () => ({}));
    filing[ELEMENTS[row.element]] = row.value;
    if (ELEMENTS[row.element] === 'model') filing.make = makes.get(Number(row.id));
  }

  const engineRows = select<ElementRow & { name: string }>(`
    select trim(e.Name) name, ${VALUE} from EngineModelPattern p
    join EngineModel e on e.Id = EngineModelId where ${IS_READ}`);
  const engines = [...groupBy(engineRows, ({ name }) => name)].map(
    ([name, rows]): [string, Filing] => [
      name,
      Object.fromEntries(rows.map(({ element, value }) => [ELEMENTS[element], value])),
    ],
  );
  return { uses: select(USES), filings, engines: new Map(engines) };
}
