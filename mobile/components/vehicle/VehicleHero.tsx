import { mayLeaveSoon, vehicleAge, type Vehicle, type Yard } from '@junkyard/contract';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { CORNER, GAP, textWidth } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { useYardDistance } from '@/hooks/location/useYardDistance';
import { addedLabel } from '@/utils/vehicle/addedDate';
import { rowName } from '@/utils/vehicle/description';
import { denseLine } from '@/utils/vehicle/facts';
import { stayStatus } from '@/utils/vehicle/stay';
import { yardName } from '@/utils/location/yardName';
import { vehicleTitle } from '@/utils/wording';
import { StayBar } from './StayBar';
import { VehicleTile } from './VehicleTile';

interface VehicleHeroProps {
  vehicle: Vehicle;
  yard: Yard | undefined;
  listed: boolean;
  now: number;
}

/** What the vehicle is, and the row to walk to. */
export function VehicleHero({ vehicle, yard, listed, now }: VehicleHeroProps): ReactElement {
  const { brand, neutralTint } = usePalette();
  const [photoFailed, setPhotoFailed] = useState(false);
  const where = [yard && yardName(yard), useYardDistance(yard)].filter(Boolean).join(' · ');
  const age = vehicleAge(vehicle, now, yard?.timezone);
  const status = listed ? stayStatus(vehicle, yard, now, listed) : null;
  const build = denseLine(vehicle);
  const title = vehicleTitle(vehicle);
  const color = listed ? 'onBrand' : 'inkSoft';
  return (
    <Panel>
      {vehicle.image_url !== null && !photoFailed && (
        <Image
          accessible
          accessibilityLabel={`Photo of the ${title}`}
          source={{ uri: vehicle.image_url }}
          onError={() => setPhotoFailed(true)}
          style={[styles.photo, { backgroundColor: neutralTint }]}
        />
      )}
      <View style={styles.top}>
        <VehicleTile body={vehicle.body} imageUrl={null} size={56} />
        <View style={styles.names}>
          <AppText variant="hero" heading={2}>
            {title}
          </AppText>
          {build !== '' && <AppText color="inkSoft">{build}</AppText>}
          <View style={styles.age}>
            <AppText color="inkMuted">{addedLabel(age)}</AppText>
            {status && <Pill {...status} />}
          </View>
        </View>
      </View>
      <View accessible style={[styles.row, { backgroundColor: listed ? brand : neutralTint }]}>
        <AppText variant="hero" color={color}>
          {vehicle.row_label ? rowName(vehicle.row_label) : 'Row not given'}
        </AppText>
        <AppText color={color}>{where}</AppText>
      </View>
      {listed && yard && age !== null && (
        <StayBar age={age} yard={yard} isLate={mayLeaveSoon(age, yard)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    aspectRatio: 4 / 3,
    borderRadius: CORNER.control,
  },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP.md },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(130) },
  age: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm },
  row: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md, borderRadius: CORNER.control },
});
