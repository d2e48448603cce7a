import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { showToast } from '@/services/toast';

const SUBSCRIPTIONS_PAGE = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

function explain(): void {
  showToast('Manage it in the App Store or Google Play, under Subscriptions.');
}

function openSubscriptions(): void {
  if (SUBSCRIPTIONS_PAGE === undefined) explain();
  else openURL(SUBSCRIPTIONS_PAGE).catch(explain);
}

export function ManageButton(): ReactElement {
  return (
    <ActionButton
      variant="outlined"
      icon="open-outline"
      label="Manage subscription"
      onPress={openSubscriptions}
    />
  );
}
