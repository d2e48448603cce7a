import type { Vehicle, Yard } from '@junkyard/contract';

const LAST_KNOWN = 'These are its last known details.';

/**
 * What can be said of a vehicle that is no longer listed. Without a stock number or a VIN, one that
 * was moved can come back as another, so only its row is known to be empty.
 */
export function describeDeparture(
  vehicle: Vehicle,
  yard: Yard | null | undefined,
): { label: string; detail: string } {
  const label = 'No longer listed';
  if (vehicle.stock_number !== null || vehicle.vin !== null || yard?.active === false) {
    return { label, detail: `This car has left the yard's list. ${LAST_KNOWN}` };
  }
  return {
    label: vehicle.row_label === null ? label : `${label} in that row`,
    detail: `The yard gives no stock number or VIN, so it may only have been moved. ${LAST_KNOWN}`,
  };
}
