import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAlertLifecycle } from '@/hooks/alerts/useAlertLifecycle';
import { useLimitsLifecycle } from '@/hooks/limits/useLimitsLifecycle';
import { useMotionReduced } from '@/hooks/ui/useMotionReduced';
import { usePalette } from '@/hooks/ui/usePalette';
import { useQueryTriggers } from '@/hooks/shell/useQueryTriggers';
import { useYards } from '@/hooks/location/useYards';
import { ToastHost } from './ToastHost';

/** The root stack, and the work that goes on for as long as the app is open. */
export function AppNavigator(): ReactElement {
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
    <>
      <Stack screenOptions={screenOptions} />
      <ToastHost />
    </>
  );
}
