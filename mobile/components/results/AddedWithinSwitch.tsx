import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, GAP } from '@/constants/theme';
import type { Results } from '@/hooks/results/useResults';
import { usePalette } from '@/hooks/ui/usePalette';
import { formatCount } from '@/utils/wording';

/** The date filter, one tap away: each choice stands over its count, so that all four fit. */
export function AddedWithinSwitch({ results }: { results: Results }): ReactElement {
  const { brand, card, controlEdge } = usePalette();
  const { list, dateChoices, change } = results;
  const chosen = list.filters.added_within_days;
  return (
    <View role="radiogroup" aria-label="Added within" style={styles.group}>
      <View style={[styles.track, { backgroundColor: card, borderColor: controlEdge }]} />
      {dateChoices.map(({ value, label, words, count }) => {
        const isOn = value === chosen;
        return (
          <Tappable
            key={String(value)}
            role="radio"
            aria-label={label}
            aria-checked={isOn}
            onPress={() => change({ added_within_days: value })}
            style={styles.target}
          >
            <View style={[styles.segment, isOn && { backgroundColor: brand }]}>
              <AppText variant="small" color={isOn ? 'onBrand' : 'inkSoft'} style={styles.words}>
                {value === null ? 'Any' : words}
              </AppText>
              {count !== undefined && (
                <AppText variant="pill" color={isOn ? 'onBrand' : 'inkMuted'}>
                  {formatCount(count)}
                </AppText>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: CORNER.card,
  },
  target: { paddingVertical: 3 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.sm - 1,
    paddingVertical: 2,
    borderRadius: CORNER.card,
  },
  words: { fontWeight: '600' },
});
