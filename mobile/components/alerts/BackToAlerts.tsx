import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';

export const GO_TO_ALERTS = {
  label: 'Go to Alerts',
  icon: 'notifications-outline',
  onPress: (): void => router.dismissTo('/alerts'),
} as const;

interface BackToAlertsProps {
  screen: string;
  title: string;
}

/** For a link or a notification that has outlived what it points to. */
export function BackToAlerts({ screen, title }: BackToAlertsProps): ReactElement {
  return (
    <ScreenFrame title={screen} back>
      <StatusView icon="notifications-off-outline" title={title} action={GO_TO_ALERTS} />
    </ScreenFrame>
  );
}
