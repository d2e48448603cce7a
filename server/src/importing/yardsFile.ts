import { groupBy } from '../collections';
import {
  looseKey,
  MAX_LINK_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_YARDS_PER_FILE,
  yardRecordSchema,
  type YardRecord,
} from '../inventory/records';
import { httpsLink, labelOf, quoted, shortened, valueOf, yesOrNo } from '../files/cells';
import type { Choices, Columns, Layout } from '../files/columns';
import type { Findings } from './findings';
import { FileProblem, RowProblem, type Row } from '../files/sheet';
import { openOnlyTable, type ReadOptions } from '../files/page';
import { describeColumns } from '../files/table';

const YARD = '(?:yard|store|location|loc|branch|site|facility|business)';

const FIELDS = {
  code: { headers: [`${YARD}?code`, `${YARD}(?:id|number|num|no)`] },
  name: { headers: [`${YARD}?name|nom`, `${YARD}|junkyard|title`, '[a-z]{1,3}name|displayname'] },
  lat: { headers: ['(?:geo|gps)?lat(?:itude)?(?:deg|degrees|dd)?', 'y'] },
  lng: { headers: ['(?:geo|gps)?(?:lng|lon|long|longitude)(?:deg|degrees|dd)?', 'x'] },
  point: { headers: ['lat(?:itude)?(?:lng|lon|long|longitude)|coordinates|coords|gps'] },
  chain: { headers: ['chain|brand|company|operator'] },
  address: {
    headers: [
      '(?:full|street)?(?:address|addr)(?:line)?1?|street|adresse',
      '[a-z]{1,8}addr(?:ess)?(?<!(?:mail|web|ip)addr(?:ess)?)',
    ],
  },
  city: { headers: [`${YARD}?city|town|ville`] },
  state: { headers: [`${YARD}?state(?:abbr|abbreviation|code)?|province|stateprovince`] },
  postcode: { headers: ['(?:zip|post|postal)(?:code)?'] },
  timezone: { headers: ['timezone|tz'] },
  phone: { headers: ['(?:tele)?phone|tel'] },
  hours: { headers: ['(?:opening|open|business|store)?hours'] },
  website: { headers: ['website|web|homepage|url|link|websiteurl|webaddress'] },
  active: { headers: ['active|enabled'] },
};
type YardField = keyof typeof FIELDS;

const LAYOUT: Layout<YardField> = {
  fields: FIELDS,
  required: [['name'], ['lat', 'point'], ['lng', 'point']],
};

/** "Central" or "CST" does not say whether clocks change, and the yard's position does. */
const LOOSE_ZONE =
  /^(?:[a-z]{1,2}[sd]?t|(?:eastern|central|mountain|pacific|atlantic|alaska|hawaii)\b[^/]*)$/i;
const DEGREES =
  /^([NSEW])? ?([-+])?(\d{1,3}(?:[.,]\d+)?(?:e[-+]\d+)?)(?: ?[°o] ?(?:(\d\d?(?:\.\d+)?) ?['′’] ?(?:(\d\d?(?:\.\d+)?) ?(?:"|''|′′|”))?)?)? ?([NSEW])?$/i;

function degrees(cell: string | undefined, field: 'lat' | 'lng'): number {
  if (cell === undefined) throw new RowProblem(`it has no ${field}`);
  // Spreadsheets set to accounting write a negative as (93.1) or 93.1-.
  const signed = cell.replace(/[‐-―−]/g, '-').replace(/^\((.*)\)$|^(.*\d)-$/, '-$1$2');
  const [, before, sign, whole, minutes = 0, seconds = 0, after] = DEGREES.exec(signed) ?? [];
  const size = Number(whole?.replace(',', '.')) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (Number.isNaN(size))
    throw new RowProblem(`its ${field}, ${quoted(cell)}, is not a number of degrees`);
  if (size > (field === 'lat' ? 90 : 180)) {
    throw new RowProblem(
      `its ${field}, ${quoted(cell)}, is out of range; lat and lng may be swapped`,
    );
  }
  return size > 0 && (sign === '-' || /[SW]/i.test(before ?? after ?? '')) ? -size : size;
}

function toYard(row: Row, columns: Columns<YardField>, { warnings }: Findings): YardRecord {
  if (row.damage) throw new RowProblem(row.damage);
  const cell = (field: YardField): string | undefined => valueOf(row.cells[columns[field] ?? -1]);
  const text = (field: YardField): string | undefined =>
    shortened(labelOf(cell(field)), MAX_TEXT_LENGTH);
  const [pointLat, pointLng] = cell('point')?.split(/ ?[,;] ?| /) ?? [];
  const lat = degrees(cell('lat') ?? pointLat, 'lat');
  const lng = degrees(cell('lng') ?? pointLng, 'lng');

  const [site, zone, active, street, city] = [
    cell('website'),
    cell('timezone'),
    cell('active'),
    text('address'),
    text('city'),
  ];
  const website =
    site &&
    httpsLink(
      /^[\w-]+(?:\.[\w-]+)+(?:\/|$)/.test(site) ? `https://${site}` : site,
      MAX_LINK_LENGTH,
    );
  if (site && !website)
    warnings.add(
      row.line,
      `its website, ${quoted(site)}, is not an https address, and is left out`,
    );
  if (active && yesOrNo(active) === undefined)
    throw new RowProblem(`its active, ${quoted(active)}, is neither yes nor no`);
  const region = [text('state'), text('postcode')].filter(Boolean).join(' ');
  const address =
    city && street?.includes(`, ${city}`)
      ? street
      : [street, city, region].filter(Boolean).join(', ');

  const parsed = yardRecordSchema.safeParse({
    name: text('name'),
    lat,
    lng,
    code: text('code'),
    chain: text('chain'),
    address: shortened(address, MAX_TEXT_LENGTH) || undefined,
    timezone: zone && !LOOSE_ZONE.test(zone) ? zone : undefined,
    phone: text('phone'),
    hours: text('hours'),
    website,
    active: yesOrNo(active),
  });
  const issue = parsed.error?.issues[0];
  if (!parsed.success)
    throw new RowProblem(
      `${issue?.path.length ? `its ${issue.path.join()} ` : ''}${issue?.message}`,
    );
  if (lat < 0 || lng > 0) {
    warnings.add(
      row.line,
      `${lat}, ${lng} is outside North America; check the signs and the order`,
    );
  }
  return parsed.data;
}

/** The yards of a file, less those that `findings` gives as refused or skipped. */
export async function readYardsFile(
  path: string,
  options: ReadOptions,
  findings: Findings,
): Promise<{ records: YardRecord[]; columns: Choices }> {
  const table = await openOnlyTable(path, LAYOUT, options);
  const read: { line: number; record: YardRecord }[] = [];
  let count = 0;
  for await (const rows of table.batches) {
    count += rows.length;
    if (count > MAX_YARDS_PER_FILE)
      throw new FileProblem(`it has over ${MAX_YARDS_PER_FILE} yards. Split it`);
    for (const row of rows) {
      const name = valueOf(row.cells[table.columns.name ?? -1]);
      try {
        if (name) read.push({ line: row.line, record: toYard(row, table.columns, findings) });
        else findings.skipped.add(row.line, 'it has no name');
      } catch (error) {
        if (!(error instanceof RowProblem)) throw error;
        findings.refused.push({ name: name ?? '', reason: `line ${row.line}: ${error.message}` });
      }
    }
  }
  if (count === 0) throw new FileProblem('it is empty: it has a header and no yards');

  const records: YardRecord[] = [];
  const identities = groupBy(read, ({ record }) =>
    record.code ? `#${looseKey(record.code)}` : looseKey(record.name),
  );
  for (const [first, ...others] of identities.values()) {
    if (!first) continue;
    const { name, code } = first.record;
    const lines = [first, ...others].map(({ line }) => line).join(', ');
    if (others.every(({ record }) => JSON.stringify(record) === JSON.stringify(first.record))) {
      records.push(first.record);
    } else if (code) {
      findings.refused.push({ name, reason: `lines ${lines} share the code ${quoted(code)}` });
    } else {
      const reason = `lines ${lines} share this name and have no code. Give each a code, or name the column with --column code=HEADER`;
      findings.refused.push({ name, reason });
    }
  }
  if (records.length + findings.refused.length === 0)
    throw new FileProblem('none of its rows has a name');
  return { records, columns: describeColumns(table) };
}
