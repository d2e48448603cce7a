import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, NotifyPermission } from './types';

const CHANNEL_ID = 'arrivals';

/** Expo Go refuses to make a channel, and sends through one of its own. */
const HAS_OWN_CHANNEL = Platform.OS === 'android' && !isRunningInExpoGo();

/** Android shows neither a notification nor its permission prompt until a channel exists. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (!HAS_OWN_CHANNEL) return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'New arrivals',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function permissionFrom(
  ask: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NotifyPermission> {
  const channel = await ensureChannel();
  const { granted, canAskAgain, status } = await ask();
  if (!granted) return canAskAgain ? 'askable' : 'blocked';
  // On Android the permission can be held while the app or its channel is switched off.
  const switchedOff =
    status !== Notifications.PermissionStatus.GRANTED ||
    channel?.importance === Notifications.AndroidImportance.NONE;
  return switchedOff ? 'blocked' : 'granted';
}

export const notifier: Notifier = {
  prepare() {
    // Without a handler, nothing is shown while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
  },

  getPermission: () => permissionFrom(Notifications.getPermissionsAsync),

  requestPermission: () => permissionFrom(Notifications.requestPermissionsAsync),

  async notify(title, body, vehicleId, id, caution) {
    // Sent again, it would replace itself, but also sound again.
    const onShow = await Notifications.getPresentedNotificationsAsync();
    if (onShow.some(({ request }) => request.identifier === id)) return;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body: caution ? `${caution}\n${body}` : body,
        sound: true,
        data: vehicleId === null ? {} : { vehicleId },
      },
      trigger: HAS_OWN_CHANNEL ? { channelId: CHANNEL_ID } : null,
    });
  },

  onTap(listener) {
    let launchId: string | null = null;
    const open = ({ notification: { request } }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      // The tap that started the app can also arrive as an event.
      if (request.identifier === launchId) return;
      const vehicleId = request.content.data?.vehicleId;
      listener({
        id: request.identifier,
        vehicleId: typeof vehicleId === 'string' ? vehicleId : null,
      });
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    const launch = Notifications.getLastNotificationResponse();
    if (launch) {
      open(launch);
      launchId = launch.notification.request.identifier;
    }
    return () => subscription.remove();
  },
};
