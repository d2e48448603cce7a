import type { Candidate } from './candidates';
import type { StockOf } from './stock';

const MOST_SUGGESTIONS = 8;
/** Room for one guess and a nickname. Further behind the best, a reading is noise. */
const RUNNER_UP_MARGIN = 0.34;
/** Scores are sums of decimals, so equal ones can differ in the last bit. */
const TIE = 1e-6;

function isSameSearch(a: Candidate, b: Candidate): boolean {
  if (a.years.year_from !== b.years.year_from || a.years.year_to !== b.years.year_to) return false;
  return a.model && b.model ? a.model.same.has(b.model) : a.model === b.model && a.make === b.make;
}

/** The best readings, and among equally good ones, those with the most cars first. */
export function rank(candidates: readonly Candidate[], stockOf: StockOf): Candidate[] {
  const topScore = candidates.reduce((top, { score }) => Math.max(top, score), -Infinity);
  const cars = ({ make, model }: Candidate): number => (make ? stockOf(model ?? make) : 0);
  const contenders = candidates
    .filter(({ score }) => score >= topScore - RUNNER_UP_MARGIN)
    .map((candidate) => ({ candidate, cars: cars(candidate) }))
    .sort((a, b) => {
      const lead = b.candidate.score - a.candidate.score;
      return Math.abs(lead) > TIE ? lead : b.cars - a.cars;
    });

  const chosen: Candidate[] = [];
  for (const { candidate } of contenders) {
    const [best = candidate] = chosen;
    // "Civic Si" must not offer a Sienna: a runner-up explains all that the best one does.
    const explainsAsMuch = (best.bits & ~candidate.bits) === 0 || candidate.score > topScore - TIE;
    if (!explainsAsMuch || (best.isPlausible && !candidate.isPlausible)) continue;
    if (!chosen.some((other) => isSameSearch(other, candidate))) chosen.push(candidate);
    if (chosen.length === MOST_SUGGESTIONS) break;
  }
  return chosen;
}
