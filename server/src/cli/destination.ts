import type { Destination } from '../importing/importInventory';
import type { ImportResult } from '../inventory/snapshot';
import { Declined, type OperatorCall } from './client';

/** A running server, as the place that imports go to. */
export function serverDestination(call: OperatorCall): Destination {
  return {
    listYards: () => call('GET', '/yards'),
    recordFailure: (attempt) => call('POST', '/attempts', attempt),
    async importSnapshot({ id }, snapshot) {
      try {
        return await call<ImportResult>('PUT', `/yards/${id}/snapshot`, snapshot);
      } catch (error) {
        if (error instanceof Declined) return { refusal: error.message };
        throw error;
      }
    },
  };
}
