import { criteriaKey, isBlank, type SearchCriteria } from './criteria';

const SHOWN = 5;

/** The last few different searches from the form, latest first. */
export function recentCriteria(
  searches: readonly { kind: string; criteria: SearchCriteria }[],
): SearchCriteria[] {
  const fromForm = searches.filter(({ kind, criteria }) => kind === 'search' && !isBlank(criteria));
  const byKey = new Map(fromForm.map(({ criteria }) => [criteriaKey(criteria), criteria]));
  return [...byKey.values()].slice(0, SHOWN);
}
