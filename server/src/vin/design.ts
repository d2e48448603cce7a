import { isPossibleEngine, type Body, type DecodedVin, type VinAttributes } from './facts';
import { closeness, makerOf, schemasOf, type PatternFacts, type Schema } from './patterns';
import { factsOfSize, rangeOf } from './ranges';
import { ruledFacts } from './rules';

/** What vPIC may mean by a body, when the model was never built as the one that it names. */
const LIKE_BODIES: Partial<Record<Body, Body[]>> = {
  Wagon: ['Hatchback', 'SUV'],
  Hatchback: ['Wagon', 'Coupe'],
  Coupe: ['Hatchback'],
  SUV: ['Wagon', 'Hatchback'],
  Van: ['Minivan'],
};
const USUAL_DOORS: Partial<Record<Body, number>> = { Sedan: 4, Coupe: 2, Convertible: 2 };

/**
 * The facts of each pattern that the VIN matches, the most trusted first. A maker code has schemas
 * for several models, which give one character different meanings. So the model's own schemas lead,
 * the shared ones follow, and those of other models are left out.
 */
function matchingFacts(vin: string, year: number): PatternFacts[] {
  const matches: { facts: PatternFacts; score: number; schema: Schema }[] = [];
  for (const schema of schemasOf(vin, year)) {
    for (const { keys, facts } of schema.patterns) {
      const score = closeness(keys, vin);
      if (score >= 0) matches.push({ facts, score, schema });
    }
  }
  matches.sort((a, b) => b.score - a.score);
  const model = matches.find(({ facts }) => facts.model)?.facts.model;
  const own = matches
    .filter(({ facts }) => facts.make && facts.model === model)
    .map(({ schema }) => schema);
  return [
    ...matches.filter(({ schema }) => own.includes(schema)),
    ...matches.filter(({ schema }) => schema.isShared),
  ].map(({ facts }) => facts);
}

function modelOf(vin: string, sources: PatternFacts[], make: string | null, year: number) {
  const { model = null, variants } = sources.find((facts) => facts.model) ?? {};
  const ruled = ruledFacts(vin, { make, model, year });
  return ruled.model ?? variants?.[ruled.series ?? firstOf(sources, 'series') ?? ''] ?? model;
}

function firstOf<Name extends keyof PatternFacts>(
  sources: PatternFacts[],
  name: Name,
): NonNullable<PatternFacts[Name]> | null {
  return sources.find((facts) => facts[name] !== undefined)?.[name] ?? null;
}

function bodyOf(sources: PatternFacts[], bodies: Body[]): Pick<VinAttributes, 'body' | 'doors'> {
  const doors = firstOf(sources, 'doors');
  const filed = firstOf(sources, 'body');
  const named = filed === 'Sedan' && doors === 2 ? 'Coupe' : filed;
  const meanings = named ? [named, ...(LIKE_BODIES[named] ?? [])] : [];
  const meant = bodies.length ? meanings.find((body) => bodies.includes(body)) : named;
  const body = meant ?? (bodies.length === 1 ? bodies[0] : null) ?? null;
  const usualDoors = body && USUAL_DOORS[body];
  // A few coupes have small rear doors, but no sedan has other than four.
  return { body, doors: (body === 'Sedan' ? usualDoors : (doors ?? usualDoors)) ?? null };
}

type Engine = Pick<VinAttributes, 'engine_liters' | 'cylinders' | 'engine_code' | 'fuel'>;

function litersOf(sources: PatternFacts[], sizes: number[]): number | null {
  const filed = sources.flatMap((facts) => facts.engine_liters ?? []);
  const possible = filed.find((size) => sizes.length === 0 || sizes.includes(size));
  return possible ?? (sizes.length === 1 ? sizes[0] : null) ?? null;
}

/** A pattern that gives another size is about another engine, so nothing of it is taken. */
function engineOf(sources: PatternFacts[], liters: number | null): Engine {
  const agreeing = sources.filter((facts) => (facts.engine_liters ?? liters) === liters);
  const counts = agreeing.flatMap((facts) => facts.cylinders ?? []);
  const fuel = firstOf(agreeing, 'fuel');
  const hasMotor = agreeing.some((facts) => facts.fuel === 'Hybrid' || facts.fuel === 'Electric');
  const isHybrid = hasMotor && (fuel === 'Gasoline' || (fuel === 'Electric' && liters !== null));
  return {
    engine_liters: liters,
    cylinders: counts.find((count) => isPossibleEngine(liters, count)) ?? null,
    engine_code: firstOf(agreeing, 'engine_code'),
    fuel: isHybrid ? 'Hybrid' : fuel,
  };
}

/** vPIC fills the trim of some models with their own name. */
function trimOf(sources: PatternFacts[], model: string | null): string | null {
  const trim = firstOf(sources, 'trim');
  const words = model?.toUpperCase().split(' ') ?? [];
  return trim?.split(/[ -]/).some((word) => words.includes(word.toUpperCase())) ? null : trim;
}

/** What a VIN's first 8 to 11 characters say in one model year, or null if vPIC has no pattern. */
export function decodeDesign(vin: string, year: number): DecodedVin | null {
  const sources = matchingFacts(vin, year);
  if (sources.length === 0) return null;
  const [onlyMake = null, otherMake] = makerOf(vin)?.makes ?? [];
  const make = firstOf(sources, 'make') ?? (otherMake ? null : onlyMake);
  const model = modelOf(vin, sources, make, year);
  const ruled = ruledFacts(vin, { make, model, year });
  const range = rangeOf(make, model);
  const liters = ruled.engine_liters ?? litersOf(sources, range.sizes);
  return {
    make,
    model,
    year,
    trim: trimOf(sources, model),
    ...bodyOf(sources, ruled.body ? [ruled.body] : range.bodies),
    ...engineOf([ruled, factsOfSize(make, liters, year), ...sources], liters),
    drive: range.drive ?? ruled.drive ?? firstOf(sources, 'drive'),
  };
}
