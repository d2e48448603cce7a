import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { usePremium } from '@/hooks/paywall/usePremium';
import { switchAlert } from '@/store/alerts/alertActions';
import { useAlertStore } from '@/store/alerts/alertStore';
import { alertStatus, describeAlertLimit, hasRoomFor } from '@/utils/alerts/limit';

const WHY_OFF = {
  off: 'It reports nothing until you switch it on.',
  held: 'The free version runs one alert. Switching this one on stops any other.',
};

interface AlertStatusNoticeProps {
  id: string;
}

/** For the editor: why saving this alert will not be enough to make it run. */
export function AlertStatusNotice({ id }: AlertStatusNoticeProps): ReactElement | null {
  const state = useAlertStore();
  const premium = usePremium();
  if (!hasRoomFor(id, state.alerts, premium)) {
    return (
      <Notice
        icon="lock-closed-outline"
        title="Saving another alert needs Premium"
        text={describeAlertLimit(state.alerts.length)}
      />
    );
  }
  const alert = state.alerts.find((each) => each.id === id);
  const status = alert ? alertStatus(state, alert, premium) : 'on';
  if (status === 'on') return null;
  return (
    <Notice
      tone="caution"
      icon="notifications-off-outline"
      title="This alert is off"
      text={WHY_OFF[status]}
      action={{ label: 'Switch on', onPress: () => void switchAlert(id, true) }}
    />
  );
}
