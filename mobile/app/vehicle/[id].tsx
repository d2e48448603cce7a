import { vehicleSchema } from '@junkyard/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookmarkButton } from '@/components/saved/BookmarkButton';
import { FailureView } from '@/components/ui/FailureView';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';
import { OtherMatches } from '@/components/vehicle/OtherMatches';
import { VehicleFacts } from '@/components/vehicle/VehicleFacts';
import { VehicleHero } from '@/components/vehicle/VehicleHero';
import { VehicleNotices } from '@/components/vehicle/VehicleNotices';
import { YardFacts } from '@/components/vehicle/YardFacts';
import { useNow } from '@/hooks/shell/useNow';
import { useOpenSearch } from '@/hooks/search/useOpenSearch';
import { useVehicle } from '@/hooks/vehicle/useVehicle';
import { shareMessage } from '@/services/vehicle/sharing';
import { narrowedCriteria } from '@/utils/results/filters';
import { shareText } from '@/utils/vehicle/description';

const TITLE = 'Vehicle details';

export default function VehicleRoute(): ReactElement {
  const params = useLocalSearchParams<{ id: string; search?: string; match?: string }>();
  const search = useOpenSearch(params.search);
  const { vehicle, yard, listed, missing, failure, retry } = useVehicle(params.id, search?.id);
  const now = useNow();
  if (!vehicle) {
    return (
      <ScreenFrame back title={TITLE} loading={!missing} failure={failure} onRetry={retry}>
        <StatusView
          icon="help-circle-outline"
          title="Vehicle not found"
          detail="No yard lists a car at this link."
          action={{ label: 'Find a car', icon: 'search', onPress: () => router.dismissTo('/') }}
        />
      </ScreenFrame>
    );
  }
  const criteria = search && narrowedCriteria(search.criteria, search.filters);
  const match = vehicleSchema.shape.match.safeParse(params.match).data;
  const isWholeYard = search?.kind === 'yard' && search.filters.make === null;
  const share = (): void => void shareMessage(shareText(vehicle, yard, listed));
  const actions = (
    <>
      <GlyphButton icon="share-outline" label="Share" onPress={share} />
      <BookmarkButton vehicle={vehicle} />
    </>
  );
  return (
    <ScreenFrame back title={TITLE} actions={actions}>
      {failure && (
        <FailureView
          compact
          failure={failure}
          offlineDetail="This car is as last seen."
          onRetry={retry}
        />
      )}
      <VehicleHero vehicle={vehicle} yard={yard} listed={listed} now={now} />
      <VehicleNotices
        vehicle={{ ...vehicle, match }}
        yard={yard}
        listed={listed}
        criteria={criteria}
        now={now}
      />
      <VehicleFacts vehicle={vehicle} yard={yard} />
      {yard && <YardFacts yard={yard} now={now} />}
      {search && !isWholeYard && !failure && (
        <OtherMatches search={search} vehicle={vehicle} now={now} />
      )}
    </ScreenFrame>
  );
}
