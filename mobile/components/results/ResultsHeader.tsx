import { ADDED_WITHIN_DAYS } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { GAP } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import type { Results } from '@/hooks/results/useResults';
import { describePlace } from '@/utils/location/placeWording';
import { addedWithinLabel, withCount } from '@/utils/results/filterChips';
import { arrivalsLine, totalsLine } from '@/utils/results/headline';

export type ResultsSheet = 'filters' | 'location' | 'name';

export interface ResultsHeaderProps {
  results: Results;
  onOpen: (sheet: ResultsSheet) => void;
}

export function ResultsHeader({ results, onOpen }: ResultsHeaderProps): ReactElement {
  const { search, filters, active, change, place, pages, summary, lastSummary } = results;
  const unit = useDistanceUnit();
  const total = summary?.total ?? pages.total;
  const waiting = pages.failure ? 'Not loaded' : 'Searching…';
  const related = filters.hide_related ? 0 : (lastSummary?.related_count ?? 0);
  // The date filter shows in its own row.
  const removable = active.filter(({ key }) => key !== 'added_within_days');
  return (
    <View style={styles.header}>
      <View aria-live="polite" style={styles.totals}>
        <AppText variant="cardTitle">
          {total === undefined
            ? waiting
            : totalsLine(total, summary?.total_anywhere, filters.max_distance, unit)}
        </AppText>
        {total !== 0 && (
          <AppText variant="label" color={summary?.new_count ? 'goodText' : 'inkMuted'}>
            {summary ? arrivalsLine(summary, search.seen_seq !== null) : '\u00a0'}
          </AppText>
        )}
      </View>
      {(total !== 0 || filters.added_within_days !== null) && (
        <ChipRow label="Added within" role="radiogroup" inset={GAP.lg}>
          {[null, ...ADDED_WITHIN_DAYS].map((days) => (
            <Chip
              key={String(days)}
              role="radio"
              label={withCount(addedWithinLabel(days), lastSummary?.added_within[days ?? 'any'])}
              selected={days === filters.added_within_days}
              onPress={() => change({ added_within_days: days })}
            />
          ))}
        </ChipRow>
      )}
      {/* Filters lead, so that none hides cars from beyond the edge of the screen. */}
      <ChipRow label="Active filters" inset={GAP.lg} leadKey={removable.length}>
        {removable.map(({ key, label, removal }) => (
          <Chip key={key} removable label={label} onPress={() => change(removal)} />
        ))}
        {search.kind === 'yard' && filters.model === null && (
          <Chip
            icon="car-outline"
            label={filters.make === null ? 'Choose a make' : 'Choose a model'}
            onPress={() => onOpen('name')}
          />
        )}
        {related > 0 && (
          <Chip
            icon="eye-off-outline"
            label={withCount('Hide related', related)}
            onPress={() => change({ hide_related: true })}
          />
        )}
        <Chip
          icon="location-outline"
          label={place ? describePlace(place) : 'Set your location'}
          {...(place && { 'aria-label': `Change location: ${describePlace(place)}` })}
          onPress={() => onOpen('location')}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: GAP.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP.md,
    paddingHorizontal: GAP.lg,
  },
});
