import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VehicleRow } from '@/components/vehicle/VehicleRow';
import { CORNER, GAP } from '@/constants/theme';
import { useYards } from '@/hooks/location/useYards';
import { useListedProps } from '@/hooks/results/useListedProps';
import { usePalette } from '@/hooks/ui/usePalette';
import { groupByYard, toYardRows, type YardGroup, type YardRow } from '@/utils/results/yardGroups';
import { ListFrame, type ListViewProps } from './ListFrame';
import { AllByRowButton, YardGroupHead } from './YardGroupParts';
import { YardOrder } from './YardOrder';

/** With more vehicles than this, several yards start folded, so that they can be compared. */
const MOST_OPEN_AT_FIRST = 15;

const rowKey = (row: YardRow): string => row.vehicle?.id ?? `${row.kind} ${row.group.yard.id}`;

/** The yards that hold a match, each with its vehicles in walking order. */
export function YardsList({ results, selection, onOpen }: ListViewProps): ReactElement {
  const { list, pages } = results;
  const { card, hairline } = usePalette();
  const { byId } = useYards();
  const propsOf = useListedProps(results, selection);
  const { vehicles, first } = pages;
  const { yard_order } = list.filters;
  const groups = useMemo(
    () => groupByYard({ counts: first?.yard_counts ?? [], vehicles }, byId, list.place, yard_order),
    [first, vehicles, byId, list.place, yard_order],
  );

  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const isOpen = (group: YardGroup): boolean =>
    opened[group.yard.id] ?? (groups.length === 1 || vehicles.length <= MOST_OPEN_AT_FIRST);

  const drawRow = ({ kind, group, vehicle }: YardRow): ReactElement => {
    if (vehicle) return <VehicleRow {...propsOf(vehicle)} />;
    if (kind === 'more') return <AllByRowButton results={results} group={group} />;
    const open = isOpen(group);
    const toggle = (): void => setOpened({ ...opened, [group.yard.id]: !open });
    return <YardGroupHead results={results} group={group} open={open} onToggle={toggle} />;
  };

  return (
    <ListFrame
      results={results}
      onOpen={onOpen}
      data={toYardRows(groups, isOpen)}
      keyExtractor={rowKey}
      renderItem={({ item }) => (
        <View
          style={[
            styles.row,
            item.kind === 'yard' && styles.start,
            item.endsGroup && styles.end,
            { backgroundColor: card, borderColor: hairline },
          ]}
        >
          {drawRow(item)}
        </View>
      )}
      lead={groups.length > 1 && <YardOrder results={results} count={groups.length} />}
    />
  );
}

// A yard's rows join up into one card.
const styles = StyleSheet.create({
  row: { marginHorizontal: GAP.lg, paddingLeft: GAP.md, borderLeftWidth: 1, borderRightWidth: 1 },
  start: { borderTopWidth: 1, borderTopLeftRadius: CORNER.card, borderTopRightRadius: CORNER.card },
  end: {
    marginBottom: GAP.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
  },
});
