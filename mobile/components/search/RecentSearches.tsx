import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { OptionRow } from '@/components/ui/OptionRow';
import { Panel } from '@/components/ui/Panel';
import { GAP, textWidth } from '@/constants/theme';
import { useNow } from '@/hooks/shell/useNow';
import { usePalette } from '@/hooks/ui/usePalette';
import { useYards } from '@/hooks/location/useYards';
import { useMyCarStore } from '@/store/myCars/myCarStore';
import { useSearchStore } from '@/store/search/searchStore';
import { nameYardScope, type SearchCriteria } from '@/utils/search/criteria';
import { describeChoice } from '@/utils/search/vehicleChoice';
import { findMyCar } from '@/utils/myCars/myCar';
import { isSearchOpen, recentSearches } from '@/utils/search/recentSearches';

interface RecentSearchesProps {
  onPick: (criteria: SearchCriteria) => void;
}

/** A line fills the form again. Its button leads back to results that are already paid for. */
export function RecentSearches({ onPick }: RecentSearchesProps): ReactElement | null {
  const { hairline } = usePalette();
  const now = useNow();
  const { byId } = useYards();
  const searches = useSearchStore((state) => state.searches);
  const myCars = useMyCarStore((state) => state.cars);
  const recent = recentSearches(searches, now);
  if (recent.length === 0) return null;
  return (
    <Panel title="Recent searches">
      <View>
        {recent.map((search) => {
          const vehicles = search.criteria.vehicles
            .map((choice) => findMyCar(myCars, choice)?.name || describeChoice(choice))
            .join(' + ');
          const scope = nameYardScope(search.criteria.yard_ids, byId);
          return (
            <View key={search.id} style={[styles.line, { borderTopColor: hairline }]}>
              <OptionRow
                icon="time-outline"
                label={vehicles}
                detail={scope}
                accessibilityHint="Fills in the form"
                onPress={() => onPick(search.criteria)}
                style={styles.search}
              />
              {isSearchOpen(search, now) && (
                <ActionButton
                  variant="plain"
                  label="Reopen"
                  aria-label={`Reopen ${vehicles}, ${scope}`}
                  onPress={() => router.navigate(`/results/${search.id}`)}
                />
              )}
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP.xs,
    borderTopWidth: 1,
  },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(140), borderTopWidth: 0 },
});
