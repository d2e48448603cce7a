import type { Point } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useYards } from '@/hooks/location/useYards';
import { withDistances } from '@/utils/search/formOptions';
import { describeYardsInRange } from '@/utils/location/placeWording';
import { RadiusText } from './RadiusText';

/** What the radius takes in, so that no search is spent on a circle with no yard in it. */
export function YardsInRange({ place }: { place: Point }): ReactElement | null {
  const unit = useDistanceUnit();
  const yardsKm = withDistances(useYards().active, place).flatMap(({ km }) => km ?? []);
  if (yardsKm.length === 0) return null;
  return (
    <AppText variant="note" color="inkSoft" aria-live="polite">
      <RadiusText describe={(km) => describeYardsInRange(yardsKm, km, unit)} />
    </AppText>
  );
}
