import type { KnownAttributes } from '../../src/vin/facts';

/** How each maker writes its engine codes. The rest of vPIC's "engine model" is prose. */
const CODE_FORMS: [makes: RegExp, code: RegExp][] = [
  [/Honda|Acura/, /\b(?:[A-Z]\d\d[A-Z]{1,2}\d?|L[DEF][AB]\d?|ECA1)\b/g],
  [
    /Chevrolet|GMC|Buick|Cadillac|Pontiac|Oldsmobile|Saturn|Hummer|Geo/,
    /\bL(?!EV|PG|NG|OW|PT|TR|WB|BS)[A-Z\d]{2}\b/g,
  ],
  [/Toyota|Lexus|Scion/, /^(?:\d{1,2}[A-Z]{1,2}|[A-Z]\d\d[A-Z])(?:-[A-Z]{1,4})?\b(?!\.)/g],
  [/Nissan|Infiniti|Datsun/, /\b[A-Z]{1,2}\d\d[A-Z]{0,5}\b/g],
  [/Volvo|Saab/, /\bB\d{3,4}[A-Z]{1,2}\d{0,2}\b/g],
  [/Subaru/, /\b[EF][ABGJZ]\d\d[A-Z\d]?\b/g],
  [/Mitsubishi/, /\b[346][ABGJ]\d\d\b/g],
  [/BMW|Mini/, /\b[BMNS]\d\d(?:[AB]\d\d)?\b/g],
  [/Mercedes/, /\bO?M\d{3}\b/g],
];

/** The one engine code in a text. A hybrid's motors follow a plus sign. */
export function engineCodeIn(text: string, make: string): string | undefined {
  const form = CODE_FORMS.find(([makes]) => makes.test(make))?.[1];
  const tidy = text
    .toUpperCase()
    .replace(/\+.*/, '')
    .replace(/^I(?=[A-Z]Z-)/, '1')
    .replace(/\b(O?M) (?=\d{3})/, '$1');
  const [code, another] = new Set(form ? tidy.match(form) : []);
  return another ? undefined : code;
}

const HONDA_CYLINDERS: Record<string, number> = { C: 6, J: 6, G: 5 };
const HONDA_HYBRID_LITERS: Record<string, number> = { ECA: 1, LDA: 1.3, LEA: 1.5, LEB: 1.5 };

/** Honda's and Volvo's codes hold the size: D17A1 is 1.7 L, and B5244S has five cylinders and 2.4. */
export function factsOfCode(code: string, make: string): KnownAttributes {
  if (/Honda|Acura/.test(make)) {
    const [, family, size] = /^([A-Z])(\d\d)/.exec(code) ?? [];
    if (family)
      return { engine_liters: Number(size) / 10, cylinders: HONDA_CYLINDERS[family] ?? 4 };
    const engine_liters = HONDA_HYBRID_LITERS[code.slice(0, 3)] ?? 2;
    return { engine_liters, cylinders: engine_liters === 1 ? 3 : 4, fuel: 'Hybrid' };
  }
  const [, cylinders, size] = (make === 'Volvo' && /^B(\d)(\d\d)\d/.exec(code)) || [];
  if (cylinders) return { engine_liters: Number(size) / 10, cylinders: Number(cylinders) };
  return /-FX[ES]$/.test(code) ? { fuel: 'Hybrid' } : {};
}
