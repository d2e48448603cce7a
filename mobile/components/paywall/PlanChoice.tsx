import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import type { Plan } from '@/services/billing/types';
import { PLAN_WORDS, type PlanId } from '@/utils/paywall/entitlement';

interface PlanChoiceProps {
  plans: readonly Plan[];
  chosen: PlanId;
  onChoose: (planId: PlanId) => void;
}

export function PlanChoice({ plans, chosen, onChoose }: PlanChoiceProps): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map(({ id, price }) => {
        const { name, period } = PLAN_WORDS[id];
        const selected = id === chosen;
        return (
          <Tappable
            key={id}
            role="radio"
            aria-checked={selected}
            aria-label={`${name}, ${price} a ${period}`}
            onPress={() => onChoose(id)}
            style={[
              styles.plan,
              {
                backgroundColor: selected ? palette.brandTint : palette.card,
                borderColor: selected ? palette.brandText : palette.hairline,
              },
            ]}
          >
            <View style={styles.name}>
              <AppText variant="strong">{name}</AppText>
              <Glyph
                name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                size={20}
                color={selected ? 'brandText' : 'controlEdge'}
              />
            </View>
            <AppText variant="title">{price}</AppText>
            <AppText variant="small" color="inkMuted">{`a ${period}`}</AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  plan: {
    flexGrow: 1,
    minWidth: '45%',
    padding: GAP.md,
    borderWidth: 2,
    borderRadius: CORNER.card,
  },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP.sm,
  },
});
