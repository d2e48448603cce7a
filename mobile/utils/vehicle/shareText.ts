import type { Vehicle, Yard } from '@junkyard/contract';
import { yardName } from '@/utils/location/yardName';
import { describeDeparture } from '@/utils/bookmarks/departure';
import { vehicleTitle } from '@/utils/wording';
import { dateAtYard } from './addedDate';
import { rowName } from './description';
import { denseLine } from './facts';

/** What someone who is sent to pull the part needs, one fact a line. */
export function shareText(
  vehicle: Vehicle,
  yard: Yard | undefined,
  listed: boolean,
  link: string | null,
): string {
  return [
    vehicleTitle(vehicle),
    !listed && describeDeparture(vehicle, yard).label,
    denseLine(vehicle),
    vehicle.row_label && rowName(vehicle.row_label),
    vehicle.vin && `VIN: ${vehicle.vin}`,
    vehicle.stock_number && `Stock number: ${vehicle.stock_number}`,
    vehicle.added_known && yard && `Added ${dateAtYard(vehicle.added_at, yard)}`,
    yard && yardName(yard),
    yard?.address,
    yard?.phone,
    link,
  ]
    .filter(Boolean)
    .join('\n');
}
