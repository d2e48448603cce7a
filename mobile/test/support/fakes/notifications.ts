import { AppState, Platform } from 'react-native';
import { phone } from './phone';

// expo-notifications, over a small model of the system.

const AndroidImportance = { NONE: 2, DEFAULT: 5, HIGH: 6 };

function newSystem() {
  return {
    permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
    /** What the user will answer to the prompt. */
    answer: 'granted' as 'granted' | 'denied',
    prompts: 0,
    /** Android can have the app's notifications switched off with the permission still held. */
    switchedOff: false,
    channels: new Map<string, { importance: number }>(),
    /** What is in the notification centre, by identifier. */
    tray: new Map<string, { identifier: string; content: { title: string; body: string } }>(),
    /** The title of everything presented, replacements included. */
    presented: [] as string[],
    lastResponse: null as unknown,
    /** Runs before or after a notification is presented; a test can fail or hang here. */
    beforePresent: async () => {},
    afterPresent: async () => {},
  };
}

export const notificationSystem = newSystem();

let handler = null;
const listeners = new Set<(response: unknown) => void>();

/** What the app set up ends with its process; the system's side stays. */
export function dropNotificationHooks() {
  handler = null;
  listeners.clear();
}

export function resetNotifications() {
  Object.assign(notificationSystem, newSystem());
  dropNotificationHooks();
}

export function trayTitles() {
  return [...notificationSystem.tray.values()].map(({ content }) => content.title);
}

/** Taps a notification. With the app closed nothing listens, and only the last response tells. */
export function tapNotification(title: string) {
  const request = [...notificationSystem.tray.values()].find((one) => one.content.title === title);
  if (!request) throw new Error(`No notification is titled "${title}"`);
  notificationSystem.tray.delete(request.identifier);
  const response = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: Date.now(), request },
  };
  notificationSystem.lastResponse = response;
  listeners.forEach((listener) => listener(response));
}

async function getPermissionsAsync() {
  const { permission, switchedOff } = notificationSystem;
  const status = switchedOff ? 'denied' : permission;
  const held = Platform.OS === 'android' ? permission : status;
  return { status, granted: held === 'granted', canAskAgain: held !== 'denied' };
}

async function isShown(request) {
  const { permission, switchedOff, channels } = notificationSystem;
  if (permission !== 'granted' || switchedOff) return false;
  if (Platform.OS === 'android' && !phone.inExpoGo) {
    const channel = channels.get(request.trigger?.channelId);
    if (!channel) throw new Error('Android needs a trigger that names an existing channel');
    if (channel.importance === AndroidImportance.NONE) return false;
  }
  if (AppState.currentState === 'background') return true;
  return (await handler?.handleNotification({ request }))?.shouldShowBanner === true;
}

function refusePush() {
  throw new Error('Notifications are local: no push token is to be asked for');
}

export const notificationsModule = {
  __esModule: true,
  AndroidImportance,
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync,
  getExpoPushTokenAsync: refusePush,
  getDevicePushTokenAsync: refusePush,

  async requestPermissionsAsync() {
    const canPrompt =
      Platform.OS !== 'android' || phone.inExpoGo || notificationSystem.channels.size > 0;
    if (canPrompt && notificationSystem.permission === 'undetermined') {
      notificationSystem.prompts += 1;
      notificationSystem.permission = notificationSystem.answer;
    }
    return getPermissionsAsync();
  },

  /** A channel that exists keeps the importance that the user gave it. */
  async setNotificationChannelAsync(id: string, { importance }) {
    if (Platform.OS !== 'android') return null;
    if (phone.inExpoGo) throw new Error('Expo Go has no provider of channels');
    if (!notificationSystem.channels.has(id)) notificationSystem.channels.set(id, { importance });
    return notificationSystem.channels.get(id);
  },

  setNotificationHandler(next) {
    handler = next;
  },

  async scheduleNotificationAsync(input) {
    if (input.trigger === undefined) throw new TypeError('The trigger is undefined');
    const request = { identifier: String(Math.random()), ...JSON.parse(JSON.stringify(input)) };
    await notificationSystem.beforePresent();
    if (await isShown(request)) {
      notificationSystem.tray.set(request.identifier, request);
      notificationSystem.presented.push(request.content.title);
    }
    await notificationSystem.afterPresent();
    return request.identifier;
  },

  getPresentedNotificationsAsync: async () =>
    [...notificationSystem.tray.values()].map((request) => ({ request })),

  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },

  getLastNotificationResponse: () => notificationSystem.lastResponse,

  clearLastNotificationResponse() {
    notificationSystem.lastResponse = null;
  },
};
