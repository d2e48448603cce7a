import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlertLifecycle } from '@/hooks/alerts/useAlertLifecycle';
import { useLimitsLifecycle } from '@/hooks/limits/useLimitsLifecycle';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useMotionReduced } from '@/hooks/ui/useMotionReduced';
import { usePalette } from '@/hooks/ui/usePalette';
import { useQueryTriggers } from '@/hooks/shell/useQueryTriggers';
import { useYards } from '@/hooks/location/useYards';
import { enableOfflineStart } from '@/services/offlineStart';
import { NavigationRail } from './NavigationRail';
import { ToastHost } from './ToastHost';

/** The root stack, and the work that goes on for as long as the app is open. */
export function AppNavigator(): ReactElement {
  useEffect(enableOfflineStart, []);
  useQueryTriggers();
  useYards();
  useAlertLifecycle();
  useLimitsLifecycle();
  const screenOptions = {
    headerShown: false,
    animation: useMotionReduced() ? 'none' : 'default',
    contentStyle: { backgroundColor: usePalette().page },
  } as const;
  return (
    <View style={styles.window}>
      {useIsWide() && <NavigationRail />}
      <View style={styles.screens}>
        <Stack screenOptions={screenOptions} />
        <ToastHost />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
