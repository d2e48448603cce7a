import { readAttributeWords } from '../../src/attributes/words';
import { roundLiters, type Body, type KnownAttributes } from '../../src/vin/facts';
import type { PatternFacts } from '../../src/vin/patterns';
import { engineCodeIn, factsOfCode } from './engineCodes';
import type { Filing, Vpic } from './vpic';

/** An incomplete vehicle or a bare "truck" has no body here: its model's decides. */
const BODY_CLASSES: [RegExp, Body][] = [
  [/^Convertible|^Roadster/, 'Convertible'],
  [/^Minivan/, 'Minivan'],
  [/^Coupe/, 'Coupe'],
  [/^Hatchback/, 'Hatchback'],
  [/^Sport Utility Vehicle|^Crossover/, 'SUV'],
  [/^(Cargo )?Van/, 'Van'],
  [/^Sedan|^Limousine/, 'Sedan'],
  [/^Wagon/, 'Wagon'],
  [/^Pickup|^Sport Utility Truck/, 'Pickup'],
];

export const SERIES_BY_PAYLOAD = {
  1500: /\b1\/2 ton|\b1500\b/i,
  2500: /\b3\/4 ton|\b2500\b/i,
  3500: /(?<!\/)\b1 ton|\b3500\b/i,
};

const HYBRID = /\b(?:hybrid|[FP]?HEV)\b/i;
const SEVERAL = /[/,;&(]|\b(?:or|and|non)\b/i;
const SHORT_NAME = /^(?![\d.]+$|[A-Z]?\d{3})[A-Z\d][\w.+-]*(?: [A-Z\d][\w.+-]*)?$/;
const NO_TRIM =
  /\b(?:base|std|standard|all|level|lev\d|grade|package|pkg|line|class|series|model|price|ton|cab|door|\d ?dr|sedan|coupe|wagon|hatchback|convertible|van|cargo|[24AFR]WD|4x[24]|[SUL]*LEV\d?|canada|fleet|export|project|pickup|econoline|medium|normal|leather|navi?|4-?matic|4motion|quattro|E\d\d|hybrid|hev|ffv|tdi|styleside|flareside|low|high|mid|middle|w)\b/i;
/** Hyundai and Kia file their projects' code names as trims. */
const PROJECT_CODE = /^(?!(?:GLS?|GT|GS|SE|SEL|LX|EX|SX|LE)$)[A-Z]{2,3}$|^Top$/;
const NO_TRIM_BY_MAKE: Record<string, RegExp> = { Hyundai: PROJECT_CODE, Kia: PROJECT_CODE };
const MAX_TRIM_LENGTH = 16;

function trimOf({ trim = '' }: Filing, make: string): string | undefined {
  const isName = trim.length <= MAX_TRIM_LENGTH && SHORT_NAME.test(trim) && !NO_TRIM.test(trim);
  return isName && !NO_TRIM_BY_MAKE[make]?.test(trim)
    ? trim.replace(/\b[A-Z]{5,}\b/g, (word) => word[0] + word.slice(1).toLowerCase())
    : undefined;
}

function seriesOf({ series = '' }: Filing): string | undefined {
  const [only, another] = Object.entries(SERIES_BY_PAYLOAD).filter(([, form]) => form.test(series));
  return another ? undefined : only?.[0];
}

/** This edition of vPIC has no drive, but some names give it: "SEL AWD", "quattro". */
function driveOf({ series = '', trim = '', model = '' }: Filing): KnownAttributes['drive'] {
  const names = [series, trim, model].filter((name) => !SEVERAL.test(name));
  return readAttributeWords(names.join(' ').replace(/\b\d{3}xi\b/i, 'AWD')).drive;
}

function litersOf({ liters, cc, engine = '' }: Filing): number | undefined {
  const written = /\b(\d\.\d) ?L\b/i.exec(engine)?.[1];
  // The two columns are sometimes mixed up.
  const sizes = [liters, cc, written].map(Number).map((size) => (size > 100 ? size / 1000 : size));
  const size = sizes.find((each) => each >= 0.5 && each <= 9);
  return size && roundLiters(size);
}

function fuelOf(filing: Filing): KnownAttributes['fuel'] {
  const { fuel = '', secondFuel = '', engine = '', engineNotes = '', series, trim, model } = filing;
  const names = [series, trim, model, engine].filter((name) => name && !SEVERAL.test(name));
  const isElectric = [fuel, secondFuel].map((each) => each === 'Electric');
  const hasBoth = isElectric.includes(true) && /Gasoline/.test(fuel + secondFuel);
  const isMild = /mild|MHEV|48 ?V|non-?hybrid/i.test(engine + engineNotes);
  if (!isMild && (hasBoth || HYBRID.test([...names, engineNotes].join(' ')))) return 'Hybrid';
  if (fuel === 'Diesel' || (!fuel && /\b(?:diesel|TDI|duramax)\b/i.test(engine))) return 'Diesel';
  if (/Gasoline|Flexible|E85/.test(fuel)) return 'Gasoline';
  if (!fuel && /\bdiesel\b/i.test(engineNotes)) return 'Diesel';
  return fuel === 'Electric' ? fuel : undefined;
}

/** vPIC's words for one pattern as attribute values. What cannot be read is undefined. */
export function filedFacts(own: Filing, make: string, engines: Vpic['engines']): PatternFacts {
  const engine_code = engineCodeIn(own.engine ?? '', make, litersOf(own));
  const { liters, cc, cylinders, fuel } = (engine_code && engines.get(engine_code)) || {};
  const ofEngine = { liters, cc, cylinders, fuel };
  const ofCode = engine_code ? factsOfCode(engine_code, make) : {};
  const doors = Number(own.doors);
  return {
    trim: trimOf(own, make),
    series: seriesOf(own),
    drive: driveOf(own),
    body: BODY_CLASSES.find(([name]) => name.test(own.body ?? ''))?.[1],
    doors: doors >= 2 && doors <= 5 ? doors : undefined,
    engine_liters: ofCode.engine_liters ?? litersOf(own) ?? litersOf(ofEngine),
    cylinders: ofCode.cylinders ?? (Number(own.cylinders ?? cylinders) || undefined),
    engine_code,
    fuel: ofCode.fuel ?? fuelOf(own) ?? fuelOf(ofEngine),
  };
}
