import type { Vehicle } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { BookmarkButton } from '@/components/bookmarks/BookmarkButton';
import { FailureView } from '@/components/ui/FailureView';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useNow } from '@/hooks/shell/useNow';
import type { VehicleView } from '@/hooks/vehicle/useVehicle';
import { shareableLink, shareMessage } from '@/services/vehicle/sharing';
import type { SearchRecord } from '@/store/search/searchStore';
import { isAnyVehicle } from '@/utils/search/vehicleChoice';
import type { VehicleRequest } from '@/utils/vehicle/fit';
import { shareText } from '@/utils/vehicle/shareText';
import { OtherMatches } from './OtherMatches';
import { VehicleFacts } from './VehicleFacts';
import { VehicleHero } from './VehicleHero';
import { VehicleNotices } from './VehicleNotices';
import { YardFacts } from './YardFacts';

type KnownVehicle = VehicleView & { vehicle: Vehicle };

export function VehicleActions({ vehicle, yard, listed }: KnownVehicle): ReactElement {
  const share = (): void =>
    void shareMessage(shareText(vehicle, yard, listed, shareableLink(vehicle.id)));
  return (
    <>
      <GlyphButton icon="share-outline" label="Share" onPress={share} />
      <BookmarkButton vehicle={vehicle} />
    </>
  );
}

interface VehicleDetailsProps extends KnownVehicle {
  /** What found it. */
  request: VehicleRequest | undefined;
  /** The list that it was opened from, and how that list opens another vehicle. */
  from?: { search: SearchRecord; onOpen: (vehicle: Vehicle) => void };
}

/** Everything about one vehicle, for its own screen and for the pane beside a list. */
export function VehicleDetails(props: VehicleDetailsProps): ReactElement {
  const { vehicle, yard, listed, failure, retry, request, from } = props;
  const now = useNow();
  const isWholeYard = from?.search.kind === 'yard' && request && isAnyVehicle(request.choice);
  return (
    <>
      {failure && (
        <FailureView
          compact
          failure={failure}
          offlineDetail="This car is as last seen."
          onRetry={retry}
        />
      )}
      <VehicleHero vehicle={vehicle} yard={yard} listed={listed} now={now} />
      <VehicleNotices vehicle={vehicle} yard={yard} listed={listed} request={request} now={now} />
      <VehicleFacts vehicle={vehicle} yard={yard} />
      {yard && <YardFacts yard={yard} now={now} />}
      {yard && from && !isWholeYard && !failure && (
        <OtherMatches {...from} vehicle={vehicle} yard={yard} now={now} />
      )}
    </>
  );
}
