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
import { usePalette } from '@/hooks/ui/usePalette';
import { openDirections } from '@/services/location/directions';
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

/** Whether a yard is worth the drive. */
export function YardGroupHead({ results, group: { yard, counts } }: YardGroupProps): ReactElement {
  const distance = useYardDistance(yard);
  const warning = listWarning(yard, results.now);
  const names = results.shown.map(({ index }) => results.vehicleNames[index] ?? '');
  return (
    <View testID="yard-group" style={styles.head}>
      <View style={styles.line}>
        <AppText variant="cardTitle" heading={2} style={styles.name}>
          {yardName(yard)}
        </AppText>
        {counts.new_count > 0 && !results.hasAged && (
          <Pill tone="good" label={`${formatCount(counts.new_count)} new`} />
        )}
      </View>
      <AppText variant="strong" color="brandText">
        {describeMatches(counts, names)}
      </AppText>
      <View style={styles.line}>
        {distance && <IconFact icon="navigate-outline" text={distance} />}
        {yard.hours !== null && <IconFact icon="time-outline" text={yard.hours} />}
        {warning && <IconFact icon="warning-outline" color="cautionText" text={warning} />}
      </View>
    </View>
  );
}

interface YardGroupEndProps extends YardGroupProps {
  open: boolean;
  onToggle: () => void;
}

export function YardGroupEnd({ results, group, open, onToggle }: YardGroupEndProps): ReactElement {
  const { hairline } = usePalette();
  const { yard, counts, vehicles } = group;
  const { id, filters } = results.list;
  const name = yardName(yard);
  const toggleLabel = open ? 'Hide rows' : 'Show rows';
  const allLabel = `All ${countOf(counts.count, 'car')} by row`;
  const showAll = (): void => router.push(sideListHref(id, filtersAtYard(filters, yard.id)));
  return (
    <View style={[styles.end, { borderTopColor: hairline }]}>
      {vehicles.length > 0 && (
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
      {vehicles.length < counts.count && (open || vehicles.length === 0) && (
        <ActionButton
          variant="plain"
          icon="list-outline"
          label={allLabel}
          aria-label={`${allLabel} at ${name}`}
          onPress={showAll}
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
  );
}

const styles = StyleSheet.create({
  head: { gap: 2, paddingTop: GAP.md, paddingRight: GAP.md, paddingBottom: GAP.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(140), maxWidth: '100%' },
  end: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    borderTopWidth: 1,
  },
  action: { paddingLeft: 0, paddingRight: GAP.md },
});
