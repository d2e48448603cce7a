import type { Interpretation } from './interpretations';
import type { CountOf } from './counts';
import { firstBit } from './text/words';

export const MOST_SUGGESTIONS = 8;
/** Room for one guess and a nickname. Further behind the best, an interpretation is noise. */
const RUNNER_UP_MARGIN = 0.34;
/** Between two kinds of interpretation, such as a code and a name, a lead under this settles nothing. */
export const CLOSE_CALL = 0.05;
/** Scores are sums of decimals, so equal ones can differ in the last bit. */
export const TIE = 1e-6;

function isSameSearch(a: Interpretation, b: Interpretation): boolean {
  if (a.years.year_from !== b.years.year_from || a.years.year_to !== b.years.year_to) return false;
  if (a.filters !== b.filters || a.terms.length !== b.terms.length) return false;
  return a.model && b.model ? a.model.same.has(b.model) : a.model === b.model && a.make === b.make;
}

const lastSold = ({ model }: Interpretation): number => model?.years.at(-1)?.to ?? 9999;
const nameStart = ({ bits, yearBits }: Interpretation): number => firstBit(bits & ~yearBits);

/** The best interpretations. Of equally good ones, the earlier named leads, then the more listed, then the newer. */
export function rank(
  interpretations: readonly Interpretation[],
  countOf: CountOf,
): Interpretation[] {
  const plausible = interpretations.filter(({ isPlausible }) => isPlausible);
  const topScore = plausible.reduce((top, { score }) => Math.max(top, score), -Infinity);
  const contenders = interpretations
    .filter(({ score }) => score >= topScore - RUNNER_UP_MARGIN)
    .map((interpretation) => {
      const entry = interpretation.model ?? interpretation.make;
      return { interpretation, count: entry ? countOf(entry) : 0 };
    })
    .sort(({ interpretation: a, count: ofA }, { interpretation: b, count: ofB }) => {
      const lead = b.score - a.score;
      return (
        Number(b.isPlausible) - Number(a.isPlausible) ||
        (Math.abs(lead) > TIE ? lead : nameStart(a) - nameStart(b) || ofB - ofA) ||
        Number(a.make?.rare ?? 0) - Number(b.make?.rare ?? 0) ||
        lastSold(b) - lastSold(a)
      );
    });

  const chosen: Interpretation[] = [];
  for (const { interpretation } of contenders) {
    const [best = interpretation] = chosen;
    // "Civic Si" must not offer a Sienna: a runner-up explains all that the best one does.
    const explainsAsMuch =
      (best.bits & ~interpretation.bits) === 0 || interpretation.score > topScore - CLOSE_CALL;
    // The years as typed come second, in case the catalogue's are the wrong ones.
    const isAsTyped =
      interpretation.model === best.model && !best.yearBits && best !== interpretation;
    if (!explainsAsMuch || !(interpretation.isPlausible || isAsTyped)) continue;
    if (!chosen.some((other) => isSameSearch(other, interpretation))) chosen.push(interpretation);
    if (chosen.length === MOST_SUGGESTIONS) break;
  }
  return chosen;
}
