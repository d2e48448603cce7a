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

const nissanLiters = (code: string): number => Number(code.replace(/\D/g, '')) / 10;

/** The one engine code in a text. A hybrid's motors follow a plus sign. */
export function engineCodeIn(text: string, make: string, liters?: number): string | undefined {
  const form = CODE_FORMS.find(([makes]) => makes.test(make))?.[1];
  const tidy = text
    .toUpperCase()
    .replace(/\+.*/, '')
    .replace(/^I(?=[A-Z]Z\b)/, '1')
    .replace(/-FF$/, '-FE')
    .replace(/\b(O?M) (?=\d{3})/, '$1');
  const [code, another] = new Set(form ? tidy.match(form) : []);
  // Nissan's codes hold the size too, but there it is the code that vPIC has wrong.
  const size = /Nissan|Infiniti/.test(make) && code && nissanLiters(code);
  return another || (size && liters && size !== liters) ? undefined : code;
}

/** Toyota's engine families by liters. Where vPIC's size and code disagree, the code is right. */
const TOYOTA_FAMILIES = {
  1.5: '1NZ 3E 5E 3A',
  1.6: '4A',
  1.8: '7A 1ZZ 2ZZ 2ZR',
  2: '3S 2S 1AZ 3Y',
  2.2: '5S 4Y',
  2.4: '2AZ 22R 2RZ 2TZ',
  2.5: '2AR 2VZ 4GR',
  2.7: '3RZ 2TR 1AR',
  3: '1MZ 3VZ 2JZ 7M 3GR',
  3.3: '3MZ',
  3.4: '5VZ',
  3.5: '2GR',
  4: '1GR 1UZ',
  4.3: '3UZ',
  4.5: '1FZ',
  4.6: '1UR',
  4.7: '2UZ',
  5.7: '3UR',
};
const HONDA_CYLINDERS: Record<string, number> = { C: 6, J: 6, G: 5 };
const HONDA_HYBRID_LITERS: Record<string, number> = { ECA: 1, LDA: 1.3, LEA: 1.5, LEB: 1.5 };

/** Some makers' codes give the size: D17A1 is 1.7 L, and B5244S has five cylinders and 2.4. */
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
  if (/Nissan|Infiniti/.test(make)) return { engine_liters: nissanLiters(code) };
  if (!/Toyota|Lexus|Scion/.test(make)) return {};
  const [family = ''] = code.split('-');
  const [liters] =
    Object.entries(TOYOTA_FAMILIES).find(([, all]) => all.split(' ').includes(family)) ?? [];
  return {
    engine_liters: Number(liters) || undefined,
    fuel: /-FX[ES]$/.test(code) ? 'Hybrid' : undefined,
  };
}
