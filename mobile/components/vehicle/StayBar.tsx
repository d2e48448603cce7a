import type { Yard } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CORNER, GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { usualStay } from '@/utils/vehicle/yardStatus';

/** The bar runs on past the usual stay, since half of all vehicles do. */
const SPAN_IN_STAYS = 1.5;

interface StayBarProps {
  age: number;
  yard: Yard;
  isLate: boolean;
}

/** A vehicle's age against its yard's usual stay. */
export function StayBar({ age, yard, isLate }: StayBarProps): ReactElement | null {
  const { hairline, brandText, cautionText, ink } = usePalette();
  const stay = yard.typical_stay_days;
  if (stay === null) return null;
  const span = Math.max(stay, 1) * SPAN_IN_STAYS;
  const share = (days: number): `${number}%` => `${100 * Math.min(1, days / span)}%`;
  return (
    <View accessible style={styles.stay}>
      <AppText variant="label">{`Day ${age}. ${usualStay(yard)}.`}</AppText>
      <View aria-hidden>
        <View style={[styles.track, { backgroundColor: hairline }]}>
          <View
            style={[
              styles.fill,
              { width: share(age), backgroundColor: isLate ? cautionText : brandText },
            ]}
          />
        </View>
        <View style={[styles.upToUsual, { width: share(stay), borderRightColor: ink }]}>
          <AppText variant="small" color="inkMuted">
            Usual stay
          </AppText>
        </View>
      </View>
      <AppText variant="small" color="inkMuted">
        An estimate from this yard's past cars. Any car can go sooner.
      </AppText>
    </View>
  );
}

const BAR = 8;
const OVERHANG = 3;

const styles = StyleSheet.create({
  stay: { gap: 6 },
  track: { height: BAR, borderRadius: CORNER.pill },
  fill: { height: BAR, minWidth: BAR, borderRadius: CORNER.pill },
  // Its right edge is the mark on the bar, and its label stands under the bar beside that.
  upToUsual: {
    alignItems: 'flex-end',
    marginTop: -BAR - OVERHANG,
    paddingTop: BAR + 2 * OVERHANG,
    paddingRight: GAP.xs,
    borderRightWidth: 2,
  },
});
