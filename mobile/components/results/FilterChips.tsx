import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { GAP } from '@/constants/theme';
import { withCount } from '@/utils/results/filterChips';
import { AddedWithinSwitch } from './AddedWithinSwitch';
import { PlaceChip } from './PlaceChip';
import type { SheetOpenerProps } from './sheets';
import { VehicleChips } from './VehicleChips';

/** These show in controls of their own. */
const NOT_PLAIN_CHIPS = ['vehicle', 'max_distance', 'added_within_days'];

/** Filters lead, so that none hides vehicles from beyond the edge of the screen. */
export function FilterChips({ results, onOpen }: SheetOpenerProps): ReactElement {
  const { list, active, change, pages, dateChoices } = results;
  const { filters, criteria } = list;
  const related = filters.hide_related ? 0 : (pages.lastSummary?.related_count ?? 0);
  const hasSeveral = criteria.vehicles.length > 1;
  const plain = active.filter(({ key }) => !NOT_PLAIN_CHIPS.includes(key));
  // Behind other chips, the four dates would run off a phone's screen, so they fold into one.
  const foldsDates = hasSeveral || plain.length > 0;
  const date = active.filter(({ key }) => foldsDates && key === 'added_within_days');
  const removable = [...plain, ...date];
  const place = <PlaceChip results={results} onPress={() => onOpen('location')} />;
  return (
    <ChipRow label="Active filters" inset={GAP.lg} leadKey={removable.length}>
      {hasSeveral && <VehicleChips results={results} />}
      {removable.map(({ key, label, removal }) => (
        <Chip key={key} removable label={label} onPress={() => change(removal)} />
      ))}
      {filters.max_distance !== null && place}
      {list.kind === 'yard' && filters.model === null && (
        <Chip
          icon="car-outline"
          label={filters.make === null ? 'Choose a make' : 'Choose a model'}
          onPress={() => onOpen('name')}
        />
      )}
      {dateChoices.length > 0 && !foldsDates && <AddedWithinSwitch results={results} />}
      {dateChoices.length > 0 && foldsDates && date.length === 0 && (
        <Chip icon="time-outline" label="Date added" onPress={() => onOpen('date')} />
      )}
      {related > 0 && (
        <Chip
          icon="eye-off-outline"
          label={withCount('Hide related', related)}
          onPress={() => change({ hide_related: true })}
        />
      )}
      {filters.max_distance === null && criteria.yard_ids.length !== 1 && place}
    </ChipRow>
  );
}
