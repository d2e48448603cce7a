import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CORNER, GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import type { MapYard } from '@/utils/map/mapYards';
import { formatCount } from '@/utils/wording';

interface FigureProps {
  count: number | null;
  label: string;
  good?: boolean;
}

function Figure({ count, label, good }: FigureProps): ReactElement {
  const spoken = count === null ? label : `${formatCount(count)} ${label}`;
  return (
    <View accessible role="group" aria-label={spoken} style={styles.figure}>
      <AppText variant="section" color={good ? 'goodText' : 'ink'}>
        {count === null ? '–' : formatCount(count)}
      </AppText>
      <AppText variant="small" color="inkMuted">
        {label}
      </AppText>
    </View>
  );
}

export function YardFigures({ entry }: { entry: MapYard }): ReactElement {
  const { field, hairline } = usePalette();
  const { matching, newCount, total } = entry;
  return (
    <View style={[styles.figures, { backgroundColor: field, borderColor: hairline }]}>
      <Figure count={matching} label={matching === null ? 'not searched' : 'matching'} />
      {matching !== null && <Figure count={newCount} label="new" good={newCount > 0} />}
      <Figure count={total} label="in the yard" />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: GAP.xs,
    borderWidth: 1,
    borderRadius: CORNER.control,
  },
  figure: { flexGrow: 1, alignItems: 'center', minWidth: '33%', paddingHorizontal: GAP.xs },
});
