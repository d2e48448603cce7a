import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAlertStore } from '@/store/alerts/alertStore';
import { countOf } from '@/utils/wording';

export function RecentMatchesButton(): ReactElement | null {
  const matches = useAlertStore((state) => state.notified_vehicle_ids.length);
  if (matches === 0) return null;
  return (
    <ActionButton
      variant="outlined"
      icon="car-outline"
      label={`Show ${countOf(matches, 'recent match', 'recent matches')}`}
      onPress={() => router.navigate('/matches')}
    />
  );
}
