import type { Vehicle } from '@junkyard/contract';
import { criteriaFor, type SearchCriteria } from '@/utils/search/criteria';

const FULL_VIN = 17;
/** The maker, then the model, body and engine. The check digit and the year follow. */
const BUILD_CHARACTERS = 8;

/** The search for vehicles of the same build, of any year. Null without a full VIN. */
export function builtAlike({ make, model, vin }: Vehicle): SearchCriteria | null {
  if (vin?.length !== FULL_VIN) return null;
  return criteriaFor({ make, model, vin_prefix: vin.slice(0, BUILD_CHARACTERS) });
}
