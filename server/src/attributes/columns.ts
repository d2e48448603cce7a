import { LRUCache } from 'lru-cache';
import { engineCodes, type KnownAttributes } from '../vin';
import { isPossibleEngine } from '../vin/facts';
import { findAttributeWords, readAttributeWords } from './words';

type Text = string | null | undefined;

/** A listing's columns, as the yard wrote them. */
export interface AttributeColumns {
  engine?: Text;
  body?: Text;
  drive?: Text;
  fuel?: Text;
  doors?: Text;
  cylinders?: Text;
}

/** Short forms that are clear only under their column's heading. */
const SHORT_FORMS: { [Column in keyof AttributeColumns]: [RegExp, string][] } = {
  body: [
    [/\b(?:truck|trk|pu|pk|pkup)\b/i, 'pickup'],
    [/\b(?:hb|hatch)\b/i, 'hatchback'],
    [/\b(?:sw|wag)\b/i, 'wagon'],
    [/\b(?:sed|sd)\b/i, 'sedan'],
    [/\bcp\b/i, 'coupe'],
    [/\b(?:cv|cvt|cnv)\b/i, 'convertible'],
    [/^(?:\d ?dr? )?(?:utility|util|ut)$/i, 'suv'],
  ],
  drive: [
    [/^(?:front|rear)$/i, '2wd'],
    [/^(?:all|four)(?: wheel)?$/i, '4wd'],
  ],
  fuel: [
    [/^(?:g|flex|flexible(?: fuel)?|e85)$/i, 'gas'],
    [/^d$/i, 'diesel'],
    [/^(?:ev|elec)$/i, 'electric'],
  ],
  doors: [[/^(\d)(?:\.0)?$/, '$1 doors']],
  cylinders: [[/^(\d\d?)(?:\.0)?$/, '$1 cyl']],
  engine: [
    [/^(\d)(?: ?l)?$/i, '$1 liter'],
    [/^(\d{3})(?= [vil]-?\d\b)/i, '$1 ci'],
  ],
};

/** What each column may speak of: "4DR SEDAN" gives the doors too. The later column wins. */
const SUBJECTS: [keyof AttributeColumns, (keyof KnownAttributes)[]][] = [
  ['engine', ['engine_liters', 'cylinders', 'engine_code', 'fuel', 'drive']],
  ['body', ['body', 'doors', 'drive']],
  ['drive', ['drive']],
  ['fuel', ['fuel']],
  ['doors', ['doors']],
  ['cylinders', ['cylinders']],
];

/** Most of GM's codes that are all letters are words too. */
function engineCodeIn(text: string): KnownAttributes {
  const words = text.toUpperCase().match(/[A-Z\d]+(?:-[A-Z]+)?/g) ?? [];
  const engine_code = words.find((word) => /\d/.test(word) && engineCodes().has(word));
  return engine_code ? { engine_code } : {};
}

function readColumn(column: keyof AttributeColumns, written: string): KnownAttributes {
  const text = written.trim();
  const own = findAttributeWords(text).some(({ values }) => column in values);
  const spelledOut = (own ? [] : (SHORT_FORMS[column] ?? [])).reduce(
    (result, [form, words]) => result.replace(form, words),
    text,
  );
  const said = { ...readAttributeWords(text), ...readAttributeWords(spelledOut) };
  return column === 'engine' ? { ...said, ...engineCodeIn(text) } : said;
}

const remembered = new LRUCache<string, KnownAttributes>({ max: 5000 });

/** The attributes that a yard's own columns give. */
export function readColumns(columns: AttributeColumns): KnownAttributes {
  const known: Record<string, unknown> & KnownAttributes = {};
  for (const [column, names] of SUBJECTS) {
    const text = columns[column];
    if (!text) continue;
    const key = `${column} ${text}`;
    let said = remembered.get(key);
    if (!said) remembered.set(key, (said = readColumn(column, text)));
    for (const name of names) if (said[name]) known[name as string] = said[name];
  }
  if (known.cylinders && !isPossibleEngine(known.engine_liters, known.cylinders)) {
    delete known.cylinders;
  }
  return known;
}
