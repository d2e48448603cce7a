import type { Suggestion } from '@junkyard/contract';
import type { TypedYears } from './years';

interface CarName {
  make: string | null;
  model: string | null;
}

function labelOf({ make, model }: CarName, { year_from: from, year_to: to }: TypedYears): string {
  const name = [make, model].filter(Boolean).join(' ');
  if (from === null && to === null) return name;
  if (from === null) return `${name || 'Any make'}, ${to} or older`;
  if (to === null) return `${name || 'Any make'}, ${from} or newer`;
  const years = from === to ? `${from}` : `${from}–${to}`;
  return name ? `${years} ${name}` : `Any make, ${years}`;
}

export function toSuggestion({ make, model }: CarName, years: TypedYears): Suggestion {
  return {
    label: labelOf({ make, model }, years),
    make,
    model,
    ...years,
    unused: [],
    notes: [],
    confident: true,
  };
}
