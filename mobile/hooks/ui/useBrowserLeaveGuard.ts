import { useNavigation, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { beforeHistoryMove } from '@/services/browserHistory';

/**
 * A browser's reload, close and Back all go past the navigator's own guard. While `active`, the
 * first two get the browser's prompt, and Back is undone and sent through the navigator.
 */
export function useBrowserLeaveGuard(active: boolean): void {
  const navigation = useNavigation();

  // This screen and those opened over it: moving among them loses nothing.
  const safePaths = useRef(new Set<string>());
  const pathname = usePathname();
  useEffect(() => void safePaths.current.add(pathname), [pathname]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !active) return;
    const entry: unknown = history.state;
    const address = location.href;
    const prompt = (event: Event): void => event.preventDefault();
    const reroute = (event: Event): void => {
      if (safePaths.current.has(location.pathname) || !navigation.isFocused()) return;
      event.stopImmediatePropagation();
      history.pushState(entry, '', address);
      navigation.goBack();
    };
    const stopWatching = beforeHistoryMove(reroute);
    window.addEventListener('beforeunload', prompt);
    return () => {
      stopWatching();
      window.removeEventListener('beforeunload', prompt);
    };
  }, [active, navigation]);
}
