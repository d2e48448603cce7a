import type { RelatedModel } from '@junkyard/contract';
import type { Era } from './histories';
import { groupName, wasSoldIn, type Lineage } from './lineage';
import { includesYear, type YearSpan } from './yearSpan';

/** A truck's load class is the first digit of its number: C/K 10, Sierra 1500 and G10 are all 1. */
function loadClass({ model, family }: Lineage): string | undefined {
  return family === null ? undefined : /(\d)\d+$/.exec(model)?.[1];
}

/** Of one family's names on the platform, the ones that stand for it best next to `subject`. */
function representatives(subject: Lineage, era: Era, members: Lineage[]): Lineage[] {
  const described = members.filter((member) => member.family !== null && member.hasOwnEntry);
  if (members.some((member) => groupName(member) === groupName(subject))) {
    // Siblings are related only where the data describes each of them by itself.
    return subject.family !== null && subject.hasOwnEntry ? described : [];
  }
  const subjectClass = loadClass(subject);
  const ofSameClass = members.filter(
    (member) => subjectClass && loadClass(member) === subjectClass && wasSoldIn(member, era.years),
  );
  if (ofSameClass.length > 0) return ofSameClass;
  return [...members.filter((member) => member.family === null), ...described];
}

function platformsIn({ eras }: Lineage, year: number): Set<string | undefined> {
  return new Set(eras.filter((era) => includesYear(era.years, year)).map((era) => era.platform));
}

/**
 * A listing gives only the year, so in a changeover year it may be either generation. Such a year
 * is shared only when both models changed together, from one common platform to another.
 */
function sharesYear(a: Lineage, b: Lineage, year: number): boolean {
  const [ofA, ofB] = [platformsIn(a, year), platformsIn(b, year)];
  return ofA.size === ofB.size && [...ofA].every((platform) => platform && ofB.has(platform));
}

/** The years of a span that pass a test, as spans. */
function spansWhere({ year_from, year_to }: YearSpan, test: (year: number) => boolean): YearSpan[] {
  const spans: YearSpan[] = [];
  for (let year = year_from; year <= year_to; year++) {
    if (!test(year)) continue;
    const last = spans.at(-1);
    if (last?.year_to === year - 1) last.year_to = year;
    else spans.push({ year_from: year, year_to: year });
  }
  return spans;
}

function relativesInFamily(subject: Lineage, era: Era, members: Lineage[]): RelatedModel[] {
  const chosen = representatives(subject, era, members);
  const head = chosen.find(({ family }) => family === null);
  return chosen.flatMap((other) => {
    // A family's name finds its variants, so they are named only for years that it lacks.
    const isNeededIn = (year: number): boolean =>
      sharesYear(subject, other, year) &&
      !(head && head !== other && sharesYear(subject, head, year));
    const { make, model } = other;
    return spansWhere(era.years, isNeededIn).map((span) => ({ make, model, ...span }));
  });
}

/** The other models on the platform of one generation, each for the years that they share. */
export function relativesOf(subject: Lineage, era: Era, all: readonly Lineage[]): RelatedModel[] {
  if (era.platform === undefined) return [];
  const onPlatform = all.filter(
    (other) => other !== subject && other.eras.some(({ platform }) => platform === era.platform),
  );
  return [...new Set(onPlatform.map(groupName))]
    .map((group) => onPlatform.filter((member) => groupName(member) === group))
    .flatMap((members) => relativesInFamily(subject, era, members));
}
