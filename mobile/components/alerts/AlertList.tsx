import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { UnconfirmedNotice } from '@/components/paywall/UnconfirmedNotice';
import { Notice } from '@/components/ui/Notice';
import { GAP } from '@/constants/theme';
import { useNow } from '@/hooks/shell/useNow';
import { useOffline } from '@/hooks/shell/useOffline';
import { usePaywall } from '@/hooks/paywall/usePaywall';
import { usePremium } from '@/hooks/paywall/usePremium';
import { useYards } from '@/hooks/location/useYards';
import { checkAlerts, useLastCheck } from '@/store/alerts/alertCheck';
import { useAlertStore } from '@/store/alerts/alertStore';
import type { VehicleAlert } from '@/utils/alerts/alert';
import { alertStatus } from '@/utils/alerts/limit';
import { AlertCard } from './AlertCard';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { RecentMatchesButton } from './RecentMatchesButton';

interface AlertListProps {
  onRemove: (id: string) => void;
}

export function AlertList({ onRemove }: AlertListProps): ReactElement {
  const state = useAlertStore();
  const premium = usePremium();
  const offline = useOffline();
  const now = useNow();
  const yards = useYards();
  const openPaywall = usePaywall();
  const { failed } = useLastCheck();
  const check = useMutation({ mutationFn: checkAlerts, networkMode: 'always' });

  const hasLostYards = ({ criteria: { yard_ids } }: VehicleAlert): boolean =>
    yards.known && yard_ids.length > 0 && !yard_ids.some((id) => yards.byId[id]?.active);

  const notices = (
    <View style={styles.notices}>
      <NotificationsOffNotice />
      <UnconfirmedNotice />
      {(offline || failed) && (
        <Notice
          tone="caution"
          icon="cloud-offline-outline"
          title={offline ? "You're offline" : 'The check did not finish'}
          text="No car is missed: the next check picks up where the last one stopped."
          action={offline ? undefined : { label: 'Retry', onPress: () => check.mutate() }}
        />
      )}
      {state.alerts.some((alert) => alertStatus(state, alert, premium) === 'held') && (
        <Notice
          icon="lock-closed-outline"
          text="The free version runs one alert. Switch on the one you want; Premium runs them all."
          action={{ label: 'See plans', onPress: () => openPaywall('alerts') }}
        />
      )}
      <RecentMatchesButton />
    </View>
  );

  return (
    <FlatList
      data={state.alerts}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      ListHeaderComponent={notices}
      refreshing={check.isPending}
      onRefresh={() => check.mutate()}
      renderItem={({ item }) => (
        <AlertCard
          alert={item}
          status={alertStatus(state, item, premium)}
          yardsGone={hasLostYards(item)}
          now={now}
          onRemove={() => onRemove(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP.md, padding: GAP.lg, paddingTop: GAP.sm },
  notices: { gap: GAP.sm },
});
