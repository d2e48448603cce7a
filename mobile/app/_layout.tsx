import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { AppNavigator } from '@/components/shell/AppNavigator';
import { AppProviders } from '@/components/shell/AppProviders';
import { useStoredStateReady } from '@/hooks/shell/useStoredStateReady';

export { RecoveryScreen as ErrorBoundary } from '@/components/shell/RecoveryScreen';

/** A screen that a link opens has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function AppRoot(): ReactElement {
  const ready = useStoredStateReady();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return <AppProviders>{ready && <AppNavigator />}</AppProviders>;
}
