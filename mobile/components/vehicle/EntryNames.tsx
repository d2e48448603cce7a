import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { textWidth } from '@/constants/theme';
import type { EntryWords } from '@/utils/vehicle/listEntry';

interface EntryNamesProps {
  words: EntryWords;
  /** For a row, which has less room than a card. */
  compact?: boolean;
}

/** A vehicle's title and dense line, each with its pills at the right while there is room. */
export function EntryNames({ words, compact }: EntryNamesProps): ReactElement {
  const { title, status, build, doubts } = words;
  return (
    <>
      <View style={styles.line}>
        <AppText variant={compact ? 'strong' : 'cardTitle'} style={styles.title}>
          {title}
        </AppText>
        {status && <Pill {...status} compact={compact} />}
      </View>
      <View style={styles.line}>
        {build !== '' && (
          <AppText variant="note" color="inkSoft" numberOfLines={2} style={styles.build}>
            {build}
          </AppText>
        )}
        {doubts.map((doubt) => (
          <Pill key={doubt} compact tone="caution" label={doubt} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 2 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(120), maxWidth: '100%' },
  build: { flexGrow: 1, flexShrink: 1 },
});
