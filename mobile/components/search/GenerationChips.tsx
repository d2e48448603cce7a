import type { Generation } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { YearRange } from '@/utils/search/vehicleChoice';
import { coversSameYears, describeGeneration, widerGenerations } from '@/utils/search/generations';

interface GenerationChipsProps {
  generations: readonly Generation[];
  years: YearRange;
  onChange: (years: YearRange) => void;
}

/** The model's generations. Those that hold the chosen years lead, so they need no scrolling. */
export function GenerationChips({
  generations,
  years,
  onChange,
}: GenerationChipsProps): ReactElement {
  const wider = widerGenerations(generations, years);
  const isChosen = (generation: Generation): boolean => coversSameYears(generation, years);
  const leading = [...generations.filter(isChosen), ...wider];
  const ordered = [...leading, ...generations.filter((each) => !leading.includes(each))];
  const label = wider.length > 0 ? `Widen ${years.year_from} to its generation` : 'Generations';
  return (
    <View>
      <AppText variant="label" color="inkSoft">
        {label}
      </AppText>
      <ChipRow label={label} role="radiogroup" leadKey={leading[0]?.year_from}>
        {ordered.map((generation) => (
          <Chip
            key={describeGeneration(generation)}
            role="radio"
            label={describeGeneration(generation)}
            icon={wider.includes(generation) ? 'resize-outline' : undefined}
            selected={isChosen(generation)}
            onPress={() =>
              onChange({ year_from: generation.year_from, year_to: generation.year_to })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
