import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { useNotifyPermission } from '@/hooks/alerts/useNotifyPermission';
import { useNow } from '@/hooks/shell/useNow';
import { usePremium } from '@/hooks/paywall/usePremium';
import { getBackgroundSupport, type BackgroundSupport } from '@/services/backgroundTask';
import { useAlertStore } from '@/store/alerts/alertStore';
import { describeMoment, lastCheckOf } from '@/utils/alerts/alert';
import { selectRunning } from '@/utils/alerts/limit';
import { NotificationsOffNotice } from './NotificationsOffNotice';

const EXPLANATIONS: Record<BackgroundSupport, string> = {
  available:
    'Alerts are checked each time you open the app, and in the background when your phone allows it. That can be hours apart, and it stops if you force the app to quit.',
  restricted:
    'The app cannot run in the background here, so alerts are checked only when you open it.',
  unsupported:
    'In a browser, alerts are checked each time you open or return to this page, and matches show here.',
};

/** When alerts were last checked. No library can tell whether the phone will allow the next one. */
export function BackgroundCheckStatus(): ReactElement {
  const now = useNow();
  const state = useAlertStore();
  const running = selectRunning(state, usePremium()).length > 0;
  const permission = useNotifyPermission();
  const support = useQuery({
    queryKey: ['background-support'],
    queryFn: getBackgroundSupport,
  }).data;
  const when = (time: number | null): string => describeMoment(time, now) ?? 'Not yet';
  return (
    <Panel title="Alert checks">
      <View>
        {support && (
          <FactRow
            label="Last background check"
            value={support === 'available' ? when(state.last_background_run_at) : 'Not available'}
          />
        )}
        <FactRow label="Last successful check" value={when(lastCheckOf(state.alerts))} />
        {permission && (
          <FactRow label="Notifications" value={permission === 'granted' ? 'On' : 'Off'} />
        )}
      </View>
      {running && <NotificationsOffNotice />}
      {support && (
        <AppText variant="note" color="inkMuted">
          {EXPLANATIONS[support]}
        </AppText>
      )}
    </Panel>
  );
}
