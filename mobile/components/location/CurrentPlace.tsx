import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Panel } from '@/components/ui/Panel';
import { GAP } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';
import { setPlace, type UserPlace } from '@/store/locationStore';
import { changeSettings } from '@/store/settingsStore';
import { describePlace } from '@/utils/placeWording';
import { RadiusSlider } from './RadiusSlider';
import { RadiusValue } from './RadiusValue';

const UNITS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometres' },
] as const;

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
      </View>
      <ChoiceGroup
        label="Distance unit"
        choices={UNITS}
        value={useDistanceUnit()}
        onChange={(unit) => changeSettings({ unit })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  radius: { gap: GAP.xs },
  words: { flex: 1 },
});
