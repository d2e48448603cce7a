import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';
import { VehicleActions, VehicleDetails } from '@/components/vehicle/VehicleDetails';
import { useVehicle } from '@/hooks/vehicle/useVehicle';
import { useVehicleOrigin, type OriginParams } from '@/hooks/vehicle/useVehicleOrigin';

const TITLE = 'Vehicle details';

export default function VehicleRoute(): ReactElement {
  const { id, ...params } = useLocalSearchParams<OriginParams & { id: string }>();
  const view = useVehicle(id, params.search);
  const { match, ...origin } = useVehicleOrigin(view.vehicle, params);
  if (!view.vehicle) {
    const { missing, failure, retry } = view;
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
  const known = { ...view, vehicle: { ...view.vehicle, match } };
  return (
    <ScreenFrame back title={TITLE} actions={<VehicleActions {...known} />}>
      <VehicleDetails {...known} {...origin} />
    </ScreenFrame>
  );
}
