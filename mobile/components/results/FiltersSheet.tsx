import { ADDED_WITHIN_DAYS } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { LocationBar } from '@/components/location/LocationBar';
import { YardPicker } from '@/components/search/YardPicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import type { Results } from '@/hooks/results/useResults';
import { useLocationStore } from '@/store/location/locationStore';
import { NO_FILTERS } from '@/utils/results/filters';
import { addedWithinLabel, distanceChoices, withCount } from '@/utils/results/filterChips';
import { countOf } from '@/utils/wording';

interface FiltersSheetProps {
  results: Results;
  onClose: () => void;
}

/** Each choice applies at once, so the button always gives the count that it leads to. */
export function FiltersSheet({ results, onClose }: FiltersSheetProps): ReactElement {
  const { search, filters, change, place, pages, lastSummary } = results;
  const unit = useDistanceUnit();
  const radiusKm = useLocationStore((state) => state.radiusKm);
  const disabled = place === null;
  const inStock = lastSummary?.colors ?? [];
  const chosenIsOut = filters.color !== null && inStock.every(({ name }) => name !== filters.color);
  const colors = [...inStock, ...(chosenIsOut ? [{ name: filters.color, count: undefined }] : [])];
  const distances = distanceChoices(unit, [radiusKm, filters.max_distance ?? radiusKm]);
  const show = pages.total === undefined ? 'vehicles' : countOf(pages.total, 'vehicle');
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      action={<ActionButton variant="plain" label="Reset" onPress={() => change(NO_FILTERS)} />}
      footer={<ActionButton size="large" label={`Show ${show}`} onPress={onClose} />}
    >
      <ChoiceGroup
        label="Sort"
        value={filters.sort}
        onChange={(sort) => change({ sort })}
        choices={[
          { value: 'newest' as const, label: 'Newest first' },
          { value: 'distance' as const, label: 'Nearest first', disabled },
        ]}
      />
      <ChoiceGroup
        label="Added within"
        value={filters.added_within_days}
        onChange={(added_within_days) => change({ added_within_days })}
        choices={[null, ...ADDED_WITHIN_DAYS].map((value) => ({
          value,
          label: withCount(addedWithinLabel(value), lastSummary?.added_within[value ?? 'any']),
        }))}
      />
      <ChoiceGroup
        label="Max distance"
        value={filters.max_distance}
        onChange={(max_distance) => change({ max_distance })}
        choices={[
          { value: null, label: 'Any distance' },
          ...distances.map((choice) => ({ ...choice, disabled })),
        ]}
      />
      {disabled && <Notice text="Sorting and filtering by distance need a location." />}
      <LocationBar />
      {search.criteria.yard_ids.length !== 1 && (
        <YardPicker
          yardIds={filters.yard_ids}
          among={search.criteria.yard_ids}
          onChange={(yard_ids) => change({ yard_ids })}
        />
      )}
      <ChoiceGroup
        label="Colour"
        value={filters.color}
        onChange={(color) => change({ color })}
        choices={[
          { value: null, label: 'Any colour' },
          ...colors.map(({ name, count }) => ({ value: name, label: withCount(`${name}`, count) })),
        ]}
      />
    </Sheet>
  );
}
