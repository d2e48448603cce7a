import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { GAP } from '@/constants/theme';
import { useEntitlementStore } from '@/store/paywall/entitlementStore';
import { describePremium, PLAN_WORDS } from '@/utils/paywall/entitlement';

export function ActivePlan(): ReactElement {
  const entitlement = useEntitlementStore();
  const { plan } = entitlement;
  return (
    <View style={styles.plan}>
      <AppText variant="cardTitle">{describePremium(entitlement)}</AppText>
      {plan && <Pill tone="good" icon="checkmark" label={`${PLAN_WORDS[plan].name} plan`} />}
    </View>
  );
}

const styles = StyleSheet.create({ plan: { gap: GAP.xs } });
