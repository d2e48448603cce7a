import type { Generation } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { YearRange } from '@/utils/search/vehicleChoice';
import {
  coversSameYears,
  describeGeneration,
  nearestGenerations,
  widerGenerations,
} from '@/utils/search/generations';

interface GenerationChipsProps {
  generations: readonly Generation[];
  years: YearRange;
  onChange: (years: YearRange) => void;
}

/** The model's generations; for a single year, only its own. */
export function GenerationChips({
  generations,
  years,
  onChange,
}: GenerationChipsProps): ReactElement {
  const wider = widerGenerations(generations, years);
  const ordered = nearestGenerations(wider.length > 0 ? wider : generations, years);
  const label = wider.length > 0 ? `Widen ${years.year_from} to its generation` : 'Generations';
  return (
    <View>
      <AppText variant="label" color="inkSoft">
        {label}
      </AppText>
      <ChipRow label={label} role="radiogroup" leadKey={ordered[0]?.year_from}>
        {ordered.map((generation) => (
          <Chip
            key={describeGeneration(generation)}
            role="radio"
            label={describeGeneration(generation)}
            icon={wider.includes(generation) ? 'resize-outline' : undefined}
            selected={coversSameYears(generation, years)}
            onPress={() =>
              onChange({ year_from: generation.year_from, year_to: generation.year_to })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
