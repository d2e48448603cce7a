import type { Yard } from '@junkyard/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { FactRow } from '@/components/ui/FactRow';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Panel } from '@/components/ui/Panel';
import { GAP } from '@/constants/theme';
import { openDirections } from '@/services/location/directions';
import { showToast } from '@/services/toast';
import { yardName } from '@/utils/location/yardName';
import { dialLink } from '@/utils/vehicle/description';
import { listUpdatedAgo } from '@/utils/vehicle/yardStatus';

interface YardFactsProps {
  yard: Yard;
  now: number;
}

export function YardFacts({ yard, now }: YardFactsProps): ReactElement {
  const updated = listUpdatedAgo(yard, now);
  const dial = yard.phone && dialLink(yard.phone);
  const call = (link: string): void =>
    void openURL(link).catch(() => showToast('This device cannot make calls'));
  return (
    <Panel title={yardName(yard)}>
      <View>
        {yard.address ? <FactRow label="Address" value={yard.address} /> : null}
        {yard.phone ? (
          <FactRow label="Phone" value={yard.phone}>
            {dial ? (
              <GlyphButton icon="call-outline" label="Call the yard" onPress={() => call(dial)} />
            ) : null}
          </FactRow>
        ) : null}
        {yard.hours ? <FactRow label="Hours" value={yard.hours} /> : null}
        {updated && <FactRow label="List updated" value={updated} />}
      </View>
      <View style={styles.buttons}>
        <ActionButton
          variant="outlined"
          icon="map-outline"
          label="Show on map"
          disabled={!yard.active}
          onPress={() =>
            router.push({
              pathname: '/map',
              params: { yard: yard.id },
            })
          }
          style={styles.button}
        />
        <ActionButton
          variant="outlined"
          icon="navigate-outline"
          label="Directions"
          onPress={() => void openDirections(yard)}
          style={styles.button}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  button: { flexGrow: 1 },
});
