import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { GAP } from '@/constants/theme';
import { useAlertOffers, useKeepActions } from '@/hooks/results/useResultActions';
import { editSearch } from '@/hooks/search/editSearch';
import { usePalette } from '@/hooks/ui/usePalette';
import { shownYardIds } from '@/utils/results/filters';
import { runOrAsk, type SheetOpenerProps } from './sheets';

interface ToolProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
}

function Tool({ icon, label, onPress }: ToolProps): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.tool}>
      <Glyph name={icon} size={20} color="brandText" />
      {/* The labels share one line, so they grow only a little, as in a tab bar. */}
      <AppText variant="small" color="brandText" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** What can be done with the whole list, under the thumb wherever it is scrolled to. */
export function ResultsToolbar({ results, onOpen }: SheetOpenerProps): ReactElement {
  const { card, hairline } = usePalette();
  const { criteria, filters } = results.list;
  const alerts = useAlertOffers(results);
  const keeps = useKeepActions(results);
  const hasAlerts = alerts.every(({ exists }) => exists);
  return (
    <View
      role="group"
      aria-label="Actions"
      style={[styles.bar, { backgroundColor: card, borderTopColor: hairline }]}
    >
      {filters.view === 'yards' ? (
        <Tool icon="list-outline" label="List" onPress={() => results.change({ view: 'list' })} />
      ) : (
        <Tool
          icon="walk-outline"
          label={shownYardIds(criteria, filters)?.length === 1 ? 'By row' : 'By yard'}
          onPress={() => results.change({ view: 'yards' })}
        />
      )}
      {alerts.length > 0 && (
        <Tool
          icon={hasAlerts ? 'notifications' : 'notifications-outline'}
          label={hasAlerts ? 'Edit alert' : 'Create alert'}
          onPress={() => runOrAsk(results, alerts, () => onOpen('alert'))}
        />
      )}
      {keeps.length > 0 && (
        <Tool
          icon="star-outline"
          label="Keep car"
          onPress={() => runOrAsk(results, keeps, () => onOpen('keep'))}
        />
      )}
      <Tool icon="create-outline" label="Edit search" onPress={() => editSearch(criteria)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: GAP.xs + 2,
  },
  label: { fontWeight: '700', textAlign: 'center' },
});
