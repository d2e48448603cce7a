import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { GAP } from '@/constants/theme';
import type { Results } from '@/hooks/results/useResults';
import { countOf } from '@/utils/wording';

const ORDER_WORDS = { nearest: 'nearest', most: 'most matches' };

/** Says how the yards are ordered, and offers the other order when there is a place to be near. */
export function YardOrder({ results, count }: { results: Results; count: number }): ReactElement {
  const { place, filters } = results.list;
  const order = place ? filters.yard_order : 'most';
  const other = order === 'most' ? 'nearest' : 'most';
  return (
    <View style={styles.line}>
      <AppText variant="label" color="inkSoft" aria-live="polite" style={styles.words}>
        {`${countOf(count, 'yard')}, ${ORDER_WORDS[order]} first`}
      </AppText>
      {place && (
        <ActionButton
          variant="plain"
          icon="swap-vertical"
          label={`Sort by ${ORDER_WORDS[other]}`}
          onPress={() => results.change({ yard_order: other })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: GAP.lg,
    paddingRight: GAP.sm,
  },
  words: { flexShrink: 1, paddingVertical: GAP.xs },
});
