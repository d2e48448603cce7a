import type { Vehicle, Yard } from '@junkyard/contract';

/** "Row 310". A label that already names its kind, such as "Aisle 4", is left as it is. */
export function rowName(rowLabel: string): string {
  return /^(row|aisle|space|section|lot)\b/i.test(rowLabel) ? rowLabel : `Row ${rowLabel}`;
}

/** The words on the card of a vehicle that is not an exact match. */
export function matchLabel({ match, model }: Vehicle): string | null {
  if (match === 'related') return 'Related: check fit';
  return match === 'family' ? `Listed only as ${model}` : null;
}

export function hasLeftYard(vehicle: Vehicle, yard: Yard | null | undefined): boolean {
  return vehicle.removed_at !== null || yard?.active === false;
}

/** The first number in a yard's phone field, without any extension; null when it has none. */
export function dialLink(phone: string): string | null {
  const number = /\+?\(?\d[\d\s().-]{5,}\d/.exec(phone)?.[0];
  return number ? `tel:${number.replace(/[^\d+]/g, '')}` : null;
}
