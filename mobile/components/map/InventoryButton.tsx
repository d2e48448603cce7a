import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { FailureView } from '@/components/ui/FailureView';
import { useSearchCost } from '@/hooks/limits/useSearchCost';
import { useStartSearch } from '@/hooks/search/useStartSearch';
import { useNow } from '@/hooks/shell/useNow';
import { useSearchStore } from '@/store/search/searchStore';
import type { MapYard } from '@/utils/map/mapYards';
import { openSearchFor } from '@/utils/search/recentSearches';
import { criteriaFor } from '@/utils/search/criteria';

interface InventoryButtonProps {
  entry: MapYard;
  variant: 'filled' | 'outlined';
  style: StyleProp<ViewStyle>;
}

/** Opens a yard's whole inventory, and says on its face what that costs. */
export function InventoryButton({ entry, ...look }: InventoryButtonProps): ReactElement {
  const now = useNow();
  const cost = useSearchCost();
  const { start, retry, pending, failure } = useStartSearch();
  const criteria = criteriaFor({}, [entry.yard.id]);
  const paidId = useSearchStore(({ searches }) => openSearchFor(searches, criteria, now)?.id);
  if (cost !== undefined && paidId !== undefined) {
    const reopen = (): void => router.navigate(`/results/${paidId}`);
    return <ActionButton {...look} label="Reopen inventory" note="Free" onPress={reopen} />;
  }
  const isEmpty = entry.total === 0;
  return (
    <>
      <ActionButton
        {...look}
        label="View inventory"
        note={isEmpty ? 'No vehicles listed' : cost}
        disabled={isEmpty}
        busy={pending}
        onPress={() => start({ kind: 'yard', criteria })}
      />
      {failure !== null && (
        <View style={styles.failure}>
          <FailureView compact failure={failure} onRetry={retry} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { width: '100%' } });
