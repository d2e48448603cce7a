import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAlertLifecycle } from '@/hooks/useAlertLifecycle';
import { useLimitsLifecycle } from '@/hooks/useLimitsLifecycle';
import { useMotionReduced } from '@/hooks/useMotionReduced';
import { usePalette } from '@/hooks/usePalette';
import { useQueryTriggers } from '@/hooks/useQueryTriggers';
import { useYards } from '@/hooks/useYards';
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
