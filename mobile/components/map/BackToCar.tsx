import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';

/** "Show on map" opens the tabs over a car's details, and a tab has no Back of its own. */
export function BackToCar(): ReactElement | null {
  const [isOverCar, setIsOverCar] = useState(false);
  useFocusEffect(useCallback(() => setIsOverCar(router.canDismiss()), []));
  if (!isOverCar) return null;
  return (
    <ActionButton
      variant="plain"
      icon="arrow-back"
      label="Back to car"
      onPress={() => router.dismiss()}
    />
  );
}
