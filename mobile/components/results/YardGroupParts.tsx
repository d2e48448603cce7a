import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { IconFact } from '@/components/vehicle/IconFact';
import { GAP, textWidth } from '@/constants/theme';
import { useYardDistance } from '@/hooks/location/useYardDistance';
import type { Results } from '@/hooks/results/useResults';
import { openDirections } from '@/services/location/directions';
import { MOST_VEHICLES_BY_YARD } from '@/store/results/resultList';
import { yardName } from '@/utils/location/yardName';
import { filtersAtYard } from '@/utils/results/filters';
import { sideListHref } from '@/utils/results/links';
import { describeMatches, type YardGroup } from '@/utils/results/yardGroups';
import { listWarning } from '@/utils/vehicle/yardStatus';
import { countOf, formatCount } from '@/utils/wording';

interface YardGroupProps {
  results: Results;
  group: YardGroup;
}

/** Leads to a yard's vehicles when the list was too long to fetch them all. */
export function AllByRowButton({ results, group }: YardGroupProps): ReactElement | null {
  const { yard, counts, vehicles } = group;
  const { id, filters } = results.list;
  if (vehicles.length >= counts.count) return null;
  // A view by yard is stored for use with no signal, but only a list can be of any length.
  const view = counts.count <= MOST_VEHICLES_BY_YARD ? 'yards' : 'list';
  const label = `All ${countOf(counts.count, 'car')} by row`;
  return (
    <ActionButton
      variant="plain"
      icon="list-outline"
      label={label}
      aria-label={`${label} at ${yardName(yard)}`}
      onPress={() => router.push(sideListHref(id, { ...filtersAtYard(filters, yard.id), view }))}
      style={styles.action}
    />
  );
}

interface YardGroupHeadProps extends YardGroupProps {
  open: boolean;
  onToggle: () => void;
}

/** Whether a yard is worth the drive, and how to get there. */
export function YardGroupHead({
  results,
  group,
  open,
  onToggle,
}: YardGroupHeadProps): ReactElement {
  const { yard, counts, vehicles } = group;
  const name = yardName(yard);
  const distance = useYardDistance(yard);
  const warning = listWarning(yard, results.now);
  const vehicleNames = results.shown.map(({ index }) => results.vehicleNames[index] ?? '');
  const toggleLabel = open ? 'Hide rows' : 'Show rows';
  return (
    <View style={styles.head}>
      <View style={styles.line}>
        <AppText variant="cardTitle" heading={2} style={styles.name}>
          {name}
        </AppText>
        {counts.new_count > 0 && !results.hasAged && (
          <Pill tone="good" label={`${formatCount(counts.new_count)} new`} />
        )}
      </View>
      <AppText variant="strong" color="brandText">
        {describeMatches(counts, vehicleNames)}
      </AppText>
      <View style={styles.line}>
        {distance && <IconFact icon="location-outline" text={distance} />}
        {yard.hours !== null && <IconFact icon="time-outline" text={yard.hours} />}
        {warning && <IconFact icon="warning-outline" color="cautionText" text={warning} />}
      </View>
      <View style={[styles.line, styles.actions]}>
        {vehicles.length === 0 ? (
          <AllByRowButton results={results} group={group} />
        ) : (
          <ActionButton
            variant="plain"
            icon={open ? 'chevron-up' : 'chevron-down'}
            label={toggleLabel}
            aria-label={`${toggleLabel} at ${name}`}
            aria-expanded={open}
            onPress={onToggle}
            style={styles.action}
          />
        )}
        <ActionButton
          variant="plain"
          icon="navigate-outline"
          label="Directions"
          aria-label={`Directions to ${name}`}
          onPress={() => void openDirections(yard)}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: 2, paddingTop: GAP.md, paddingRight: GAP.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(140), maxWidth: '100%' },
  actions: { justifyContent: 'space-between' },
  action: { paddingHorizontal: 0 },
});
