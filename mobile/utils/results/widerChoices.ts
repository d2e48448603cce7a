import { relatedWithin, type Generation } from '@junkyard/contract';
import { describeYears, type VehicleChoice, type YearRange } from '@/utils/search/vehicleChoice';

export interface WiderChoice {
  label: string;
  detail: string;
  choice: VehicleChoice;
}

interface Span {
  from: number;
  to: number;
}

const spanOf = ({ year_from, year_to }: YearRange): Span => ({
  from: year_from ?? -Infinity,
  to: year_to ?? Infinity,
});
const holds = (outer: Span, inner: Span): boolean =>
  outer.from <= inner.from && inner.to <= outer.to;

/** Those that the years reach into, and not only by a changeover year that another has too. */
function searchedGenerations(generations: readonly Generation[], years: Span): Generation[] {
  const touched = generations
    .map((generation) => ({
      generation,
      from: Math.max(generation.year_from, years.from),
      to: Math.min(generation.year_to, years.to),
    }))
    .filter(({ from, to }) => from <= to);
  return touched
    .filter((one) => !touched.some((other) => holds(other, one) && !holds(one, other)))
    .map(({ generation }) => generation);
}

/** The years stretched to their generations' ends. A changeover year alone has two answers. */
function wholeGenerations(
  choice: VehicleChoice,
  generations: readonly Generation[],
): WiderChoice[] {
  const searched = searchedGenerations(generations, spanOf(choice));
  const eachHoldsAll = searched.every((each) => holds(spanOf(each), spanOf(choice)));
  const answers = eachHoldsAll ? searched.map((each) => [each]) : [searched];
  return answers.flatMap((group) => {
    const { year_from, year_to } = choice;
    const years = {
      year_from: year_from && Math.min(year_from, ...group.map((each) => each.year_from)),
      year_to: year_to && Math.max(year_to, ...group.map((each) => each.year_to)),
    };
    if (years.year_from === year_from && years.year_to === year_to) return [];
    const names = group.length === 1 ? group[0]?.label : `${group.length} generations`;
    return {
      label: group.length === 1 ? 'The whole generation' : 'The whole generations',
      detail: `${describeYears(years)} · ${names}`,
      choice: { ...choice, ...years },
    };
  });
}

function withRelated(
  choice: VehicleChoice,
  generations: readonly Generation[],
  label: string,
): WiderChoice[] {
  const searched = searchedGenerations(generations, spanOf(choice));
  const related = relatedWithin(searched, choice.year_from, choice.year_to);
  if (choice.related || related.length === 0) return [];
  const names = [...new Set(related.map(({ make, model }) => `${make} ${model}`))].join(', ');
  const detail = [describeYears(choice), `with ${names}`].filter(Boolean).join(' · ');
  return [{ label, detail, choice: { ...choice, related: true } }];
}

/** The wider choices whose vehicles are likely to share parts. */
export function likelyChoices(
  choice: VehicleChoice,
  generations: readonly Generation[],
): WiderChoice[] {
  const whole = wholeGenerations(choice, generations);
  return [
    ...whole,
    ...withRelated(choice, generations, 'Related vehicles'),
    ...whole.flatMap((each) =>
      withRelated(each.choice, generations, 'Generation and related vehicles'),
    ),
  ];
}

/** The long shots, for when nothing was found. */
export function unlikelyChoices(choice: VehicleChoice): WiderChoice[] {
  const candidates = [
    choice.vin_prefix !== null &&
      choice.make !== null && {
        label: 'Any VIN',
        detail: 'The body and engine may differ',
        choice: { ...choice, vin_prefix: null },
      },
    describeYears(choice) !== null && {
      label: 'Any year',
      detail: 'Other years may share few parts',
      choice: { ...choice, year_from: null, year_to: null },
    },
  ];
  return candidates.filter((each) => each !== false);
}
