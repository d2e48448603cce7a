import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { GAP } from '@/constants/theme';
import type { Results } from '@/hooks/results/useResults';
import { describeUnknown } from '@/utils/results/unknown';

/** Says what became of the vehicles that lack a filtered attribute, and turns that around. */
export function UnknownNote({ results }: { results: Results }): ReactElement | null {
  const { shown, list, summary, change } = results;
  const unknown = describeUnknown(shown, list.filters, summary?.unknown_count ?? 0);
  if (unknown === null) return null;
  return (
    <View style={styles.slot}>
      <Notice
        tone={unknown.included ? 'brand' : 'caution'}
        icon="help-circle-outline"
        text={unknown.text}
        action={{
          label: unknown.included ? 'Hide them' : 'Show them',
          onPress: () => change({ with_unknown: !unknown.included }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slot: { paddingHorizontal: GAP.lg } });
