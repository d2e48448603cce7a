import { decodeDesign } from '../../src/vin/design';
import { VIN_ATTRIBUTE_NAMES, type DecodedVin, type VinAttributes } from '../../src/vin/facts';
import { schemasOf, type PatternFacts, type Schema } from '../../src/vin/patterns';
import { rangeOf } from '../../src/vin/ranges';
import { ruledFacts } from '../../src/vin/rules';
import { yearCode } from '../../src/vin/standard';
import { oneOf, seeded, type Chance } from '../../src/sample/chance';
import { includesYear } from '../../src/generations/yearSpan';
import { intersect, toMask, type Mask } from './keys';
import { wasBuilt } from './modelNames';

const VARIED = ['engine_liters', 'body', 'doors', 'series', 'engine_code', 'trim'] as const;
const DRAWS_PER_MODEL_PATTERN = 6;
const DRAWS_PER_CHOICE = 2;

export interface Example {
  start: string;
  decoded: DecodedVin;
}
interface Choice {
  mask: Mask;
  facts: PatternFacts;
}

/** Makers file one list of engines and bodies for all their models. Tests for this model's. */
function rangeTest(make: string, model: string, year: number) {
  const { sizes, bodies, years } = rangeOf(make, model);
  const isAmong = (
    value: string | number | null | undefined,
    all: (string | number)[],
  ): boolean => {
    const span = value && years.get(value);
    return (
      !value || all.length === 0 || (all.includes(value) && (!span || includesYear(span, year)))
    );
  };
  return ({ engine_liters, body }: Partial<VinAttributes>): boolean =>
    isAmong(engine_liters, sizes) && isAmong(body, bodies);
}

function isReal(decoded: DecodedVin): boolean {
  const { make, model, year } = decoded;
  return !!make && !!model && wasBuilt(make, model, year) && rangeTest(make, model, year)(decoded);
}

export const buildOf = (decoded: DecodedVin): string =>
  [decoded.model, ...VIN_ATTRIBUTE_NAMES.map((name) => decoded[name])].join();

/** Masks within a model's that go through each of its engines, bodies and trims. */
function variations(model: Choice, schema: Choice[], chance: Chance): Mask[] {
  const fitting = schema.filter(({ mask }) => intersect(model.mask, mask));
  const choices = VARIED.map((name) => fitting.filter(({ facts }) => facts[name]));
  const most = Math.max(...choices.slice(0, 2).map((list) => list.length));
  return Array.from({ length: DRAWS_PER_MODEL_PATTERN + DRAWS_PER_CHOICE * most }, (_, draw) =>
    choices.reduce((mask, list, index) => {
      const narrowed = list.flatMap((choice) => [intersect(mask, choice.mask) ?? []]);
      const possible = narrowed.filter((each) => each.length > 0);
      if (possible.length === 0) return mask;
      return index === 0 ? (possible[draw % possible.length] ?? mask) : oneOf(chance, possible);
    }, model.mask),
  );
}

function vinStart(makerCode: string, mask: Mask, year: number, chance: Chance): string {
  // From 2010 the seventh character is a letter, which tells the year from the one 30 before.
  const seventh = mask[3]?.replace(year < 2010 ? /\D/g : /\d/g, '');
  const places = mask.with(3, seventh || (mask[3] ?? '')).map((each) => oneOf(chance, each));
  return `${makerCode}${places.slice(0, 5).join('')}0${yearCode(year)}${places[7]}`;
}

/** The drive is in no pattern, so a VIN with the other one is found by changing one character. */
function withOtherDrive(start: string, mask: Mask, decoded: DecodedVin): Example[] {
  if (!decoded.drive || rangeOf(decoded.make, decoded.model).drive) return [];
  for (const [place, characters] of mask.slice(0, 5).entries()) {
    for (const character of characters) {
      const other = start.slice(0, place + 3) + character + start.slice(place + 4);
      if ((ruledFacts(other, decoded).drive ?? decoded.drive) === decoded.drive) continue;
      const twin = decodeDesign(other, decoded.year);
      if (twin?.model === decoded.model) return [{ start: other, decoded: twin }];
    }
  }
  return [];
}

/** A draw can miss a drive, so both are offered unless a rule says that there was only one. */
export function hasOneDrive({ start, decoded }: Example): boolean {
  const anyOfMaker = start.slice(0, 3).padEnd(start.length, '_');
  return Boolean(
    rangeOf(decoded.make, decoded.model).drive ?? ruledFacts(anyOfMaker, decoded).drive,
  );
}

export function* examplesOf(makerCode: string, year: number): Generator<Example> {
  const chance = seeded(year, parseInt(makerCode, 36));
  const schemas = schemasOf(makerCode, year);
  const choicesOf = ({ patterns }: Schema): Choice[] =>
    patterns.map(({ keys, facts }) => ({ mask: toMask(keys) ?? [], facts }));
  const shared = schemas.filter(({ isShared }) => isShared).flatMap(choicesOf);
  for (const own of schemas.map(choicesOf)) {
    for (const model of own) {
      const { make, model: name } = model.facts;
      if (!make || !name || !wasBuilt(make, name, year)) continue;
      const suits = rangeTest(make, name, year);
      const choices = [...own, ...shared].filter(({ facts }) =>
        suits({ engine_liters: facts.engine_liters }),
      );
      const builds = new Set<string>();
      const drawn = variations(model, choices, chance)
        .flatMap((mask) => {
          const start = vinStart(makerCode, mask, year, chance);
          const decoded = decodeDesign(start, year);
          if (!decoded || builds.has(buildOf(decoded))) return [];
          builds.add(buildOf(decoded));
          return [{ start, decoded }, ...withOtherDrive(start, mask, decoded)];
        })
        .filter(({ decoded }) => decoded.make === make && isReal(decoded));
      // Every Silverado is of some series.
      const ofSeries = drawn.filter(
        ({ decoded }) => model.facts.variants && decoded.model !== name,
      );
      yield* ofSeries.length > 0 ? ofSeries : drawn;
    }
  }
}
