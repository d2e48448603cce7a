import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationSheet } from '@/components/location/LocationSheet';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { VehiclePane } from '@/components/vehicle/VehiclePane';
import { useYards } from '@/hooks/location/useYards';
import { useResults } from '@/hooks/results/useResults';
import { useSelection } from '@/hooks/results/useSelection';
import { usePalette } from '@/hooks/ui/usePalette';
import type { SearchRecord } from '@/store/search/searchStore';
import { yardName } from '@/utils/location/yardName';
import type { ResultFilters } from '@/utils/results/filters';
import { scopeLine, listTitle } from '@/utils/results/headline';
import { AlertSheet, KeepSheet } from './ActionSheets';
import { AddedWithinSheet } from './AddedWithinSheet';
import { FiltersSheet } from './FiltersSheet';
import { ResultsBanner } from './ResultsBanner';
import { ResultsList } from './ResultsList';
import { ResultsToolbar } from './ResultsToolbar';
import type { ResultsSheet } from './sheets';
import { YardNameSheet } from './YardNameSheet';
import { YardsList } from './YardsList';

const LIST_PANE_WIDTH = 400;

interface ResultsViewProps {
  search: SearchRecord;
  onFilters: (filters: ResultFilters) => void;
  /** Its filters are not those stored with the search. */
  isSideList?: boolean;
}

/** Results and Yard Inventory. In a wide window, a vehicle's details stand beside the list. */
export function ResultsView({ search, onFilters, isSideList }: ResultsViewProps): ReactElement {
  const { hairline } = usePalette();
  const results = useResults(search, onFilters);
  const selection = useSelection(results, isSideList === true);
  const [sheet, setSheet] = useState<ResultsSheet | null>(null);
  const sheetProps = { results, onClose: () => setSheet(null) };
  const { criteria, kind, filters } = results.list;
  const yard = useYards().byId[(kind === 'yard' && criteria.yard_ids[0]) || ''];
  const List = filters.view === 'yards' ? YardsList : ResultsList;
  return (
    <ScreenFrame
      back
      bar
      scroll={false}
      wide={selection.hasPane}
      title={yard ? yardName(yard) : listTitle(results.shown, results.vehicleNames)}
      subtitle={scopeLine(search, filters, results.active.length)}
      actions={
        <GlyphButton icon="options-outline" label="Filters" onPress={() => setSheet('filters')} />
      }
    >
      <View style={styles.panes}>
        <View
          style={selection.hasPane ? [styles.listPane, { borderColor: hairline }] : styles.fill}
        >
          <ResultsBanner results={results} />
          <List results={results} selection={selection} onOpen={setSheet} />
          <ResultsToolbar results={results} onOpen={setSheet} />
        </View>
        {selection.vehicle && (
          <VehiclePane
            key={selection.vehicle.id}
            vehicle={selection.vehicle}
            search={results.list}
            onOpen={selection.open}
          />
        )}
      </View>
      {/* Outside the list: in a browser, a sheet's list that is mounted in another cannot scroll. */}
      {sheet === 'filters' && <FiltersSheet {...sheetProps} />}
      {sheet === 'date' && <AddedWithinSheet {...sheetProps} />}
      {sheet === 'location' && <LocationSheet onClose={sheetProps.onClose} />}
      {sheet === 'name' && <YardNameSheet {...sheetProps} />}
      {sheet === 'alert' && <AlertSheet {...sheetProps} />}
      {sheet === 'keep' && <KeepSheet {...sheetProps} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1 },
});
