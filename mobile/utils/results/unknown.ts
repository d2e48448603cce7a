import { filteredNames, nameSubjects } from '@/utils/vehicle/fit';
import { formatCount } from '@/utils/wording';
import type { ResultFilters } from './filters';
import { passesUnknown, type ShownChoices } from './shownVehicles';

/** Whether the `count` vehicles that lack a filtered attribute are on the list, in words. */
export function describeUnknown(
  shown: ShownChoices,
  filters: ResultFilters,
  count: number,
): { included: boolean; text: string } | null {
  if (count === 0) return null;
  const filtered = [
    { attributes: filters.attributes, covered: shown },
    ...shown.map((one) => ({ attributes: filters.own_attributes[one.index], covered: [one] })),
  ]
    .map(({ attributes = {}, covered }) => ({
      names: filteredNames(attributes),
      passes: passesUnknown(filters, covered),
    }))
    .filter(({ names }) => names.length > 0);
  const strict = filtered.filter(({ passes }) => !passes);
  const included = strict.length === 0;
  const names = (included ? filtered : strict).flatMap((each) => each.names);
  const which = `${nameSubjects(names, 'or')} not known`;
  if (included) return { included, text: `${formatCount(count)} included: ${which}` };
  // The server counts those that are left out together with those that are not.
  const most = strict.length < filtered.length ? 'Up to ' : '';
  return { included, text: `${most}${formatCount(count)} left out: ${which}` };
}
