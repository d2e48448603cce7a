import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';

interface BackToAlertsProps {
  screen: string;
  title: string;
}

/** For a link or a notification that has outlived what it points to. */
export function BackToAlerts({ screen, title }: BackToAlertsProps): ReactElement {
  return (
    <ScreenFrame title={screen} back>
      <StatusView
        icon="notifications-off-outline"
        title={title}
        action={{ label: 'Go to Alerts', onPress: () => router.dismissTo('/alerts') }}
      />
    </ScreenFrame>
  );
}
