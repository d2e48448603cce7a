import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Panel } from '@/components/ui/Panel';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Tappable } from '@/components/ui/Tappable';
import { GAP } from '@/constants/theme';
import { removeMyCarWithUndo } from '@/store/myCars/myCarStore';
import { myCarTitle, type MyCar } from '@/utils/myCars/myCar';
import { describeChoice, describeDetails, nameChoice } from '@/utils/search/vehicleChoice';

interface MyCarRowProps {
  car: MyCar;
}

export function MyCarRow({ car }: MyCarRowProps): ReactElement {
  const { id, name, choice } = car;
  const title = name || nameChoice(choice);
  const detail = name ? describeChoice(choice) : describeDetails(choice).join(' · ');
  const remove = (): void => removeMyCarWithUndo(car);
  return (
    <SwipeRow onRemove={remove}>
      <Panel style={styles.row}>
        <Tappable
          aria-label={[`Edit ${title}`, detail].filter(Boolean).join(': ')}
          onPress={() => router.push(`/my-cars/${id}`)}
          style={styles.edit}
        >
          <View style={styles.words}>
            <AppText variant="cardTitle">{title}</AppText>
            {detail !== '' && (
              <AppText variant="note" color="inkMuted">
                {detail}
              </AppText>
            )}
          </View>
          <Glyph name="create-outline" size={22} color="brandText" />
        </Tappable>
        <GlyphButton
          icon="trash-outline"
          color="inkMuted"
          label={`Remove ${myCarTitle(car)}`}
          onPress={remove}
        />
      </Panel>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: GAP.xs },
  edit: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.sm, padding: GAP.md },
  words: { flex: 1 },
});
