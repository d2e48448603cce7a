import { isPossibleEngine, roundLiters, type Body, type KnownAttributes } from '../vin/facts';

export interface AttributeWords {
  start: number;
  end: number;
  values: KnownAttributes;
}

/** A regular expression with no capturing group, and what its text means. */
type Phrase = [form: string, meaning: KnownAttributes | ((text: string) => KnownAttributes | null)];

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const LITERS_PER_CUBIC_INCH = 0.016387;
/** Engines that their makers did not round to the nearest tenth. */
const LITERS_BY_CUBIC_INCHES: Record<number, number> = { 302: 5, 400: 6.6, 396: 6.5 };

function numberIn(text: string): number {
  const digits = /\d+(?:[.,]\d+)?/.exec(text)?.[0];
  if (digits) return Number(digits.replace(',', '.'));
  return NUMBER_WORDS.findIndex((word) => text.toLowerCase().includes(word));
}

function sizeOf(liters: number): KnownAttributes | null {
  return liters >= 0.6 && liters <= 8.4 ? { engine_liters: roundLiters(liters) } : null;
}

function cubicInches(text: string): KnownAttributes | null {
  const inches = numberIn(text);
  return sizeOf(LITERS_BY_CUBIC_INCHES[inches] ?? inches * LITERS_PER_CUBIC_INCH);
}

function cylinders(text: string): KnownAttributes | null {
  return isPossibleEngine(null, numberIn(text)) ? { cylinders: numberIn(text) } : null;
}

const BODY_FORMS: Record<Body, string> = {
  Minivan: 'mini[ -]?vans?',
  Van: '(?:(?:cargo|passenger|full[ -]?size) )?vans?',
  SUV: 'suvs?|cuv|crossovers?|sport[ -]utility(?: vehicle)?',
  Pickup:
    'pick[ -]?ups?(?: trucks?)?|p/u|(?:crew|quad|ext|extended|reg|regular|single|double|king|club|mega|super|access|xtra)[ .-]*cab|super ?crew',
  Sedan: 'sedans?|sdn|saloon',
  Coupe: 'coup[eé]s?|cpe',
  Hatchback: 'hatch[ -]?backs?|lift[ -]?backs?|hbk|h/b',
  Wagon: '(?:station |sport ?)?wagons?|wgn',
  Convertible: 'convertibles?|conv|cabriolet|roadster|drop[ -]?top',
};

/** The earlier of two forms wins at one place, so the longer comes first. */
const PHRASES: Phrase[] = [
  [
    '4 ?[x×] ?4|4[ -]?wd|awd|(?:4|four|all)[ -]?wheel[ -]?dr(?:ive)?|quattro|4-?matic|4motion|xdrive',
    { drive: '4WD' },
  ],
  [
    '4 ?[x×] ?2|2x4|2[ -]?wd|[fr]wd|(?:2|two|front|rear)[ -]?wheel[ -]?dr(?:ive)?',
    { drive: '2WD' },
  ],
  [
    '(?:[2-5]|two|three|four|five)[ -]?(?:drs?|doors?)|[2-5]d',
    (text) => ({ doors: numberIn(text) }),
  ],
  [
    '(?:\\d{1,2}|three|four|five|six|eight|ten|twelve)[ -]?cyl(?:inder)?s?|(?:4|four)[ -]banger',
    cylinders,
  ],
  [
    'v-?(?:6|8|10|12)|[il]-?[3-6]|h-?[46]|w-?12|(?:inline|straight|flat|slant)[ -]?(?:[3-6]|four|five|six)',
    cylinders,
  ],
  ['\\d,?\\d{3} ?cc|\\d{3} ?cc', (text) => sizeOf(numberIn(text.replace(',', '')) / 1000)],
  ['\\d{3} ?(?:cid?|cu\\.? ?in|cubic inch(?:es)?)', cubicInches],
  [
    '\\d(?:[.,]\\d{1,2})?[ -]?lit(?:er|re)s?|\\d[.,]\\d{1,2}(?: ?l(?!-?\\d)|ltr)|\\d\\.\\d[ti]?(?![ -]?(?:ft|foot|feet|inch|ton)\\b)',
    (text) => sizeOf(numberIn(text)),
  ],
  ['(?:turbo ?)?diesels?|dsl|tdi|duramax|cummins|power[ -]?stroke|ecodiesel', { fuel: 'Diesel' }],
  [
    '(?:plug-in )?hybrids?|p?hev|gas(?:oline)? ?[/-] ?electric(?: hybrid)?|electric ?/ ?gas(?:oline)?',
    { fuel: 'Hybrid' },
  ],
  [
    'gas(?:oline)?(?! (?:tank|cap|door|pedal))|petrol|unleaded|flex[ -]?fuel|ffv',
    { fuel: 'Gasoline' },
  ],
  ['electric(?! (?:window|seat|mirror|fan|lock|steering|power))|bev', { fuel: 'Electric' }],
  ...Object.entries(BODY_FORMS).map(([body, form]): Phrase => [form, { body: body as Body }]),
];

// A size may run into its neighbors, as in "5.3V8", but "4.10" and "1.2.3" are not sizes.
const ANY_PHRASE = new RegExp(
  `(?:(?<![\\p{L}\\d]|\\d[.,])|(?<=\\d\\.\\dl?)(?=v))(?:${PHRASES.map(([form]) => `(${form})`).join('|')})(?:(?![\\p{L}\\d]|\\.\\d)|(?=v\\d))`,
  'giu',
);

/** The words for attributes in a yard's column or a user's search, in the text's order. */
export function findAttributeWords(text: string): AttributeWords[] {
  const found: AttributeWords[] = [];
  ANY_PHRASE.lastIndex = 0;
  for (let match; (match = ANY_PHRASE.exec(text));) {
    const [words, ...groups] = match;
    const meaning = PHRASES[groups.findIndex(Boolean)]?.[1];
    const values = typeof meaning === 'function' ? meaning(words) : meaning;
    if (values) found.push({ start: match.index, end: match.index + words.length, values });
  }
  return found;
}

/** All that a text says. An attribute to which it gives two values is left out. */
export function readAttributeWords(text: string): KnownAttributes {
  const said = findAttributeWords(text).flatMap(({ values }) => Object.entries(values));
  return Object.fromEntries(
    said.filter(([name, value]) => said.every((other) => other[0] !== name || other[1] === value)),
  );
}
