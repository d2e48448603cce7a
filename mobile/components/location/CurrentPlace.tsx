import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnitChoice } from '@/components/settings/UnitChoice';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { GAP, textWidth } from '@/constants/theme';
import { setPlace, type UserPlace } from '@/store/location/locationStore';
import { describePlace } from '@/utils/location/placeWording';
import { RadiusSlider } from './RadiusSlider';
import { RadiusValue } from './RadiusValue';
import { YardsInRange } from './YardsInRange';

/** The place that distances are measured from, with its radius. */
export function CurrentPlace({ place }: { place: UserPlace }): ReactElement {
  return (
    <Panel>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.words}>
          <AppText variant="label" color="inkSoft">
            Searching from
          </AppText>
          <AppText variant="cardTitle">{describePlace(place)}</AppText>
          {place.approximate && (
            <AppText variant="small" color="inkMuted">
              Your phone shares an approximate position, so distances may be a little off.
            </AppText>
          )}
        </View>
        <ActionButton
          variant="plain"
          label="Clear"
          aria-label="Clear location"
          onPress={() => setPlace(null)}
        />
      </View>
      <View style={styles.radius}>
        <View style={styles.row}>
          <AppText variant="label" color="inkSoft" aria-hidden style={styles.words}>
            Search radius
          </AppText>
          <RadiusValue />
        </View>
        <RadiusSlider />
        <YardsInRange place={place} />
      </View>
      <UnitChoice />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm },
  radius: { gap: GAP.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(110) },
});
