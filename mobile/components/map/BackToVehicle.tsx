import { router } from 'expo-router';
import { use, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { CoveredScreenContext } from '@/hooks/shell/useCoveredScreen';

/** "Show on map" opens the tabs over a vehicle's details, and a tab has no Back of its own. */
export function BackToVehicle(): ReactElement | null {
  const covered = use(CoveredScreenContext);
  if (covered === undefined) return null;
  return (
    <ActionButton
      variant="plain"
      icon="arrow-back"
      label={covered === 'vehicle/[id]' ? 'Back to car' : 'Back'}
      onPress={() => router.dismiss()}
    />
  );
}
