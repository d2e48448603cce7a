import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GAP } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { arrivalsLine, totalsLine } from '@/utils/results/headline';
import { formatCount } from '@/utils/wording';
import { FilterChips } from './FilterChips';
import type { SheetOpenerProps } from './sheets';
import { UnknownNote } from './UnknownNote';

/** The list's counts, and its one row of chips. */
export function ResultsHeader({ results, onOpen }: SheetOpenerProps): ReactElement {
  const { list, shown, pages, summary, hasAged } = results;
  const unit = useDistanceUnit();
  const total = pages.first?.total;
  const waiting = pages.failure ? 'Not loaded' : 'Searching…';
  const repeated = shown.some(({ index }) => typeof list.seen_seqs[index] === 'number');
  return (
    <View style={styles.header}>
      <View aria-live="polite" style={styles.totals}>
        <AppText variant="cardTitle">
          {total === undefined
            ? waiting
            : totalsLine(total, summary?.total_anywhere, list.filters.max_distance, unit)}
        </AppText>
        {summary && total !== 0 && !hasAged && (
          <View style={styles.ages}>
            <AppText variant="label" color={summary.new_count ? 'goodText' : 'inkMuted'}>
              {arrivalsLine(summary, repeated)}
            </AppText>
            {summary.leaving_count > 0 && (
              <AppText variant="label" color="cautionText">
                {`${formatCount(summary.leaving_count)} may leave soon`}
              </AppText>
            )}
          </View>
        )}
      </View>
      <FilterChips results={results} onOpen={onOpen} />
      <UnknownNote results={results} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP.xs, paddingTop: GAP.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP.md,
    paddingHorizontal: GAP.lg,
  },
  ages: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.md, maxWidth: '100%' },
});
