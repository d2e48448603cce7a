import { showToast } from '@/services/toast';
import { createRecordingNotifier } from './recording';
import type { Notifier } from './types';

/** One toast replaces another, so each gets its turn. */
const TURN_MS = 5500;

let turn = Promise.resolve();

export const notifier: Notifier = createRecordingNotifier(({ title, caution }, tap) => {
  turn = turn.then(() => {
    showToast(caution ? `${title} · ${caution}` : title, { label: 'View', onPress: tap });
    return new Promise((resolve) => setTimeout(resolve, TURN_MS));
  });
});
