import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { PositionFailure } from '@/services/location/devicePosition';

const WORDS: Record<PositionFailure, { title: string; text: string }> = {
  denied: { title: 'Location was not allowed', text: 'Enter a city, ZIP or postal code instead.' },
  blocked: {
    title: 'Location is blocked for this app',
    text: `Allow it in your ${Platform.OS === 'web' ? 'browser' : 'phone'}'s settings, or enter a city, ZIP or postal code.`,
  },
  servicesOff: {
    title: 'Location services are off',
    text: 'Turn them on, or enter a city, ZIP or postal code.',
  },
  noFix: {
    title: 'Your position could not be found',
    text: 'Try again in the open, or enter a city, ZIP or postal code.',
  },
};

export function PositionNotice({ failure }: { failure: PositionFailure }): ReactElement {
  const canOpenSettings = failure === 'blocked' && Platform.OS !== 'web';
  const action = { label: 'Open settings', onPress: () => void openSettings() };
  return (
    <Notice
      tone="caution"
      icon="navigate-outline"
      {...WORDS[failure]}
      action={canOpenSettings ? action : undefined}
    />
  );
}
