import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { RadiusText } from '@/components/location/RadiusText';
import { AppText } from '@/components/ui/AppText';
import { FailureView } from '@/components/ui/FailureView';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { GAP } from '@/constants/theme';
import { useSearchCost } from '@/hooks/limits/useSearchCost';
import type { CountedSearch } from '@/hooks/map/useCountedSearch';
import { useStartSearch } from '@/hooks/search/useStartSearch';
import { restRadius, useLiveRadius } from '@/store/location/liveRadius';
import { useLocationStore } from '@/store/location/locationStore';
import { describeTally, tallyRange, type MapYard } from '@/utils/map/mapYards';

export interface RangeTallyProps {
  entries: readonly MapYard[];
  hasRange: boolean;
  recounting: boolean;
  search: CountedSearch;
}

/** The count of what is in range. It opens those vehicles, for free while their search is open. */
export function RangeTally(props: RangeTallyProps): ReactElement {
  const { entries, hasRange, recounting, search } = props;
  const describe = (km: number): string => describeTally(tallyRange(entries, km), hasRange);
  const announce = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(describe(useLiveRadius.getState().km)),
  );
  // A phone hears it once, when the slider rests. A browser has only the live region.
  useEffect(
    () => useLocationStore.subscribe((now, before) => now.place === before.place && announce()),
    [],
  );

  const cost = useSearchCost();
  const { start, retry, pending, failure } = useStartSearch();
  const hasMatches = useLocationStore(({ radiusKm }) => tallyRange(entries, radiusKm).matching > 0);
  const open = (): void => {
    restRadius();
    if (search.openId) return router.navigate(`/results/${search.openId}?range=1`);
    // A search at chosen yards would otherwise start with no distance limit.
    const filters = { max_distance: hasRange ? useLocationStore.getState().radiusKm : null };
    start({ kind: 'search', criteria: search.criteria, filters });
  };
  const note = cost === undefined ? 'Show them' : `Show them · ${search.openId ? 'Free' : cost}`;

  return (
    <>
      <Tappable
        disabled={recounting || !hasMatches}
        aria-busy={pending}
        onPress={open}
        style={styles.button}
      >
        <View style={styles.words}>
          <AppText
            variant="strong"
            {...(Platform.OS === 'web' && { role: 'status' })}
            style={styles.tally}
          >
            {recounting ? 'Counting…' : <RadiusText describe={describe} />}
          </AppText>
          <AppText variant="small" color={hasMatches ? 'brandText' : 'inkMuted'}>
            {hasMatches ? note : 'None to show'}
          </AppText>
        </View>
        {hasMatches && <Glyph name="chevron-forward" color="brandText" />}
      </Tappable>
      {failure !== null && <FailureView compact failure={failure} onRetry={retry} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The count must stay readable when there is nothing to open.
  button: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs, opacity: 1 },
  words: { flex: 1 },
  tally: { fontVariant: ['tabular-nums'] },
});
