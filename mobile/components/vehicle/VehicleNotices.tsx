import type { Vehicle, Yard } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { describeDeparture } from '@/utils/bookmarks/departure';
import { fitNotices, type VehicleRequest } from '@/utils/vehicle/fit';
import { listWarning } from '@/utils/vehicle/yardStatus';

interface VehicleNoticesProps {
  vehicle: Vehicle;
  yard: Yard | undefined;
  listed: boolean;
  /** That found it. */
  request: VehicleRequest | undefined;
  now: number;
}

/** What to know before driving out. */
export function VehicleNotices(props: VehicleNoticesProps): ReactElement {
  const { vehicle, yard, listed, request, now } = props;
  const warning = listed && yard && listWarning(yard, now);
  const { label, detail } = describeDeparture(vehicle, yard);
  return (
    <>
      {!listed && <Notice tone="danger" icon="close-circle-outline" title={label} text={detail} />}
      {fitNotices(vehicle, request).map((notice) => (
        <Notice key={notice.title} tone="caution" icon="help-circle-outline" {...notice} />
      ))}
      {warning && (
        <Notice tone="caution" icon="warning-outline" title={warning} text="The car may be gone." />
      )}
    </>
  );
}
