import type { Vehicle, Yard } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { SearchCriteria } from '@/utils/search/criteria';
import { staleWarning } from '@/utils/vehicle/addedDate';
import { matchLabel, matchReason } from '@/utils/vehicle/description';

interface VehicleNoticesProps {
  vehicle: Vehicle;
  yard: Yard | undefined;
  listed: boolean;
  /** Of the search that found it. */
  criteria: SearchCriteria | null;
  now: number;
}

/** What to know before driving out. */
export function VehicleNotices(props: VehicleNoticesProps): ReactElement {
  const { vehicle, yard, listed, criteria, now } = props;
  const stale = listed && yard && staleWarning(yard, now);
  const label = matchLabel(vehicle);
  const reason = criteria && matchReason(vehicle, criteria);
  return (
    <>
      {!listed && (
        <Notice
          tone="danger"
          icon="close-circle-outline"
          title="No longer listed"
          text="This car has left the yard's list. These are its last known details."
        />
      )}
      {label && reason && (
        <Notice tone="caution" icon="git-compare-outline" title={label} text={reason} />
      )}
      {stale && (
        <Notice tone="caution" icon="warning-outline" title={stale} text="The car may be gone." />
      )}
    </>
  );
}
