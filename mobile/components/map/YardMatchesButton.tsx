import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import type { MapYard } from '@/utils/map/mapYards';
import { countOf } from '@/utils/wording';

interface YardMatchesButtonProps {
  entry: MapYard;
  searchId: string;
}

/** Opens the cars that a pin counts. That only filters a search already made, so it is free. */
export function YardMatchesButton({ entry, searchId }: YardMatchesButtonProps): ReactElement {
  return (
    <ActionButton
      icon="car-outline"
      label={`Show ${countOf(entry.matching, 'match', 'matches')}`}
      onPress={() => router.navigate(`/results/${searchId}?yard=${entry.yard.id}`)}
    />
  );
}
