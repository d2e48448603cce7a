import { isInRange, MAX_YARD_IDS, type Yard } from '@junkyard/contract';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerField } from '@/components/ui/PickerField';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useYards } from '@/hooks/location/useYards';
import { useLocationStore } from '@/store/location/locationStore';
import { yardName } from '@/utils/location/yardName';
import { toggled } from '@/utils/ui/options';
import { countOf } from '@/utils/wording';
import { nameYardScope } from '@/utils/search/criteria';
import { withDistances } from '@/utils/search/formOptions';
import { formatDistance } from '@/utils/location/units';

interface YardPickerProps {
  /** Empty means all yards. */
  yardIds: string[];
  onChange: (yardIds: string[]) => void;
  /** The matches by yard id. A yard that is not among them is not offered. */
  counts?: Readonly<Record<string, number>>;
}

export function YardPicker(props: YardPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { byId } = useYards();
  return (
    <>
      <PickerField
        label="Yards"
        icon="business-outline"
        value={props.yardIds.length === 0 ? null : nameYardScope(props.yardIds, byId)}
        placeholder="All yards"
        onPress={() => setOpen(true)}
      />
      {open && <YardSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function YardSheet({
  yardIds,
  onChange,
  counts,
  onClose,
}: YardPickerProps & { onClose: () => void }): ReactElement {
  const { active, byId, known, failure, refresh } = useYards();
  const { place, radiusKm } = useLocationStore();
  const unit = useDistanceUnit();
  // A closed or empty yard has a line only to be unticked, and keeps it until the sheet closes.
  const [chosenAtFirst] = useState(yardIds);
  const isOffered = (yard: Yard): boolean =>
    !counts || yard.id in counts || chosenAtFirst.includes(yard.id);
  const yards = withDistances(active.filter(isOffered), place);
  const inRange = yards.filter(({ km }) => km !== null && isInRange(km, radiusKm));
  const full = yardIds.length >= MAX_YARD_IDS;
  const closed = chosenAtFirst
    .filter((id) => !byId[id]?.active)
    .map((id) => ({
      value: id,
      label: byId[id] ? yardName(byId[id]) : 'Unknown yard',
      note: 'Closed',
    }));
  const open = yards.map(({ yard, km }) => ({
    value: yard.id,
    label: yardName(yard),
    detail: yard.address,
    note:
      [counts && countOf(counts[yard.id] ?? 0, 'car'), km !== null && formatDistance(km, unit)]
        .filter(Boolean)
        .join(' · ') || undefined,
    disabled: full && !yardIds.includes(yard.id),
  }));
  return (
    <OptionSheet
      title="Yards"
      multiple
      options={known ? [...closed, ...open] : undefined}
      isSelected={(id) => yardIds.includes(id)}
      onPick={(id) => onChange(toggled(yardIds, id))}
      onClose={onClose}
      failure={failure}
      onRetry={refresh}
    >
      <ChipRow label="Shortcuts">
        <Chip label="All yards" selected={yardIds.length === 0} onPress={() => onChange([])} />
        {place && (
          <Chip
            icon="locate-outline"
            label={`All within my radius (${inRange.length})`}
            disabled={inRange.length === 0 || inRange.length > MAX_YARD_IDS}
            onPress={() => onChange(inRange.map(({ yard }) => yard.id))}
          />
        )}
      </ChipRow>
      {(full || inRange.length > MAX_YARD_IDS) && (
        <AppText variant="note" color="inkMuted">
          You can choose up to {MAX_YARD_IDS} yards.
        </AppText>
      )}
    </OptionSheet>
  );
}
