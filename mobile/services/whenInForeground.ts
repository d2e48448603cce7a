import { AppState } from 'react-native';
import { onForeground } from './foreground';

/** Resolves at once, unless the app is in the background. */
export function whenInForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const stop = onForeground(() => {
      stop();
      resolve();
    });
  });
}
