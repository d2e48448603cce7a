import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { askToNotify, useNotifyPermission } from '@/hooks/alerts/useNotifyPermission';

const REMEDIES = {
  askable: { label: 'Turn on', onPress: () => void askToNotify() },
  blocked: { label: 'Open settings', onPress: () => void Linking.openSettings() },
};

export function NotificationsOffNotice(): ReactElement | null {
  const permission = useNotifyPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      tone="caution"
      icon="notifications-off-outline"
      title="Notifications are off"
      text="Your alerts are saved, but this phone will not tell you when a car arrives."
      action={REMEDIES[permission]}
    />
  );
}
