import type { ReactElement } from 'react';
import { LocationBar } from '@/components/location/LocationBar';
import { YardPicker } from '@/components/search/YardPicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useYards } from '@/hooks/location/useYards';
import type { Results } from '@/hooks/results/useResults';
import { useYardCounts } from '@/hooks/results/useSideCounts';
import { useLocationStore } from '@/store/location/locationStore';
import { attributeGroups } from '@/utils/results/attributeChoices';
import { distanceChoices, withValues } from '@/utils/results/filterChips';
import { searchedFilters, shownYardIds } from '@/utils/results/filters';
import { offeredSorts, SORT_LABELS } from '@/utils/results/sorts';
import { countOf } from '@/utils/wording';
import { AttributeChoices } from './AttributeChoices';
import type { ResultsSheetProps } from './sheets';

interface GroupProps {
  results: Results;
  /** The yards that hold a match, by id. Undefined until they are counted. */
  yardCounts?: Record<string, number>;
}

function SortGroup({ results, yardCounts }: GroupProps): ReactElement | null {
  const { criteria, filters, place } = results.list;
  const ids = shownYardIds(criteria, filters);
  const yards = useYards().active.filter(
    ({ id }) => (ids?.includes(id) ?? true) && (!yardCounts || id in yardCounts),
  );
  const total = results.pages.lastSummary?.total ?? Infinity;
  if (filters.view === 'yards' || total < 2) return null;
  return (
    <ChoiceGroup
      label="Sort"
      value={filters.sort}
      onChange={(sort) => results.change({ sort })}
      choices={offeredSorts({ shown: results.shown, yards, sort: filters.sort }).map((value) => ({
        value,
        label: SORT_LABELS[value],
        disabled: value === 'distance' && place === null,
      }))}
    />
  );
}

function PlaceGroups({ results, yardCounts }: GroupProps): ReactElement {
  const { filters, place } = results.list;
  const unit = useDistanceUnit();
  const radiusKm = useLocationStore((state) => state.radiusKm);
  const distances = distanceChoices(unit, [radiusKm, filters.max_distance ?? radiusKm]);
  const disabled = place === null;
  const hasChoice = Object.keys(yardCounts ?? {}).length > 1;
  return (
    <>
      <ChoiceGroup
        label="Max distance"
        value={filters.max_distance}
        onChange={(max_distance) => results.change({ max_distance })}
        choices={[
          { value: null, label: 'Any distance' },
          ...distances.map((choice) => ({ ...choice, disabled })),
        ]}
      />
      {disabled && <Notice text="Sorting and filtering by distance need a location." />}
      <LocationBar />
      {(hasChoice || filters.yard_ids.length > 0) && (
        <YardPicker
          yardIds={filters.yard_ids}
          counts={yardCounts}
          onChange={(yard_ids) => results.change({ yard_ids })}
        />
      )}
    </>
  );
}

/** Each choice applies at once, so the button always gives the count that it leads to. */
export function FiltersSheet({ results, onClose }: ResultsSheetProps): ReactElement {
  const { list, change, pages, dateChoices } = results;
  const { criteria, filters } = list;
  const yardCounts = useYardCounts(results);
  const show = pages.first ? countOf(pages.first.total, 'vehicle') : 'vehicles';
  const reset = (): void => change({ ...searchedFilters(criteria), view: filters.view });
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      action={<ActionButton variant="plain" label="Reset" onPress={reset} />}
      footer={<ActionButton size="large" label={`Show ${show}`} onPress={onClose} />}
    >
      <SortGroup results={results} yardCounts={yardCounts} />
      {attributeGroups(filters.attributes, pages.lastSummary?.attributes).map((group) => (
        <AttributeChoices
          key={group.name}
          group={group}
          onChange={(values) =>
            change({ attributes: withValues(filters.attributes, group.name, values) })
          }
        />
      ))}
      {dateChoices.length > 0 && (
        <ChoiceGroup
          label="Added within"
          value={filters.added_within_days}
          onChange={(added_within_days) => change({ added_within_days })}
          choices={dateChoices}
        />
      )}
      {criteria.yard_ids.length !== 1 && <PlaceGroups results={results} yardCounts={yardCounts} />}
    </Sheet>
  );
}
