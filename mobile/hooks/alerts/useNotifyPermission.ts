import { useQuery } from '@tanstack/react-query';
import { notifier } from '@/services/notifier';
import type { NotifyPermission } from '@/services/notifier/types';
import { queryClient } from '@/services/queryClient';

const QUERY_KEY = ['notify-permission'];

/** Undefined until the system has answered. It is read again on each return to the app. */
export function useNotifyPermission(): NotifyPermission | undefined {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    staleTime: 0,
    refetchOnWindowFocus: true,
  }).data;
}

/** Shows the system's prompt, if it still would, and tells whether notifications are on. */
export async function askToNotify(): Promise<boolean> {
  const permission = await notifier.requestPermission().catch(() => null);
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  return permission === 'granted';
}
