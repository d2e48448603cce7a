import type { Vehicle, Yard } from '@junkyard/contract';
import { describeCriteria, withoutRelated, type SearchCriteria } from '@/utils/search/criteria';
import { vehicleTitle } from '@/utils/wording';
import { dateAtYard } from './addedDate';

/** "Row 310". A label that already names its kind, such as "Aisle 4", is left as it is. */
export function rowName(rowLabel: string): string {
  return /^(row|aisle|space|section|lot)\b/i.test(rowLabel) ? rowLabel : `Row ${rowLabel}`;
}

/** The words on the card of a car that is not an exact match. */
export function matchLabel({ match, model }: Vehicle): string | null {
  if (match === 'related') return 'Related: check fit';
  return match === 'family' ? `Listed only as ${model}` : null;
}

/** Why a search shows a car that is not an exact match. It never says that a part fits. */
export function matchReason(vehicle: Vehicle, criteria: SearchCriteria): string | null {
  if (vehicle.match === 'related') {
    const searched = describeCriteria(withoutRelated(criteria));
    return (
      `You searched for ${searched}. The ${vehicleTitle(vehicle)} is built on the same ` +
      'platform. Parts can still differ, so compare part numbers before you pull one.'
    );
  }
  if (vehicle.match === 'family') {
    return (
      `The yard does not say which ${vehicle.model} this is, so it may or may not be the ` +
      `${criteria.vehicles[0].model} that you searched for. Check the badge or the VIN.`
    );
  }
  return null;
}

export function hasLeftYard(vehicle: Vehicle, yard: Yard | null | undefined): boolean {
  return vehicle.removed_at !== null || yard?.active === false;
}

/** What someone who is sent to pull the part needs, one fact a line. */
export function shareText(vehicle: Vehicle, yard: Yard | undefined, listed: boolean): string {
  return [
    [vehicleTitle(vehicle), vehicle.trim].filter(Boolean).join(' '),
    !listed && 'No longer listed',
    vehicle.color && `Colour: ${vehicle.color}`,
    vehicle.row_label && rowName(vehicle.row_label),
    vehicle.vin && `VIN: ${vehicle.vin}`,
    vehicle.stock_number && `Stock number: ${vehicle.stock_number}`,
    vehicle.added_known && yard && `Added ${dateAtYard(vehicle.added_at, yard)}`,
    yard?.name,
    yard?.address,
    yard?.phone,
  ]
    .filter(Boolean)
    .join('\n');
}

/** The first number in a yard's phone field, without any extension; null when it has none. */
export function dialLink(phone: string): string | null {
  const number = /\+?\(?\d[\d\s().-]{5,}\d/.exec(phone)?.[0];
  return number ? `tel:${number.replace(/[^\d+]/g, '')}` : null;
}
