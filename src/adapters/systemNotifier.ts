import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { formatNotification } from '../notifications/formatNotification';
import type { Notifier } from '../notifications/notifier';

const CHANNEL_ID = 'new-stories';
/** A notification replaces the earlier one that has its identifier. */
const NOTIFICATION_ID = 'new-stories';

/** Android keeps the user's settings for an existing channel. iOS has no channels and returns null. */
function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'New stories',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const systemNotifier: Notifier = {
  async getPermission() {
    const channel = await ensureChannel();
    if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    // Android 13 and later report the status `denied` before the first prompt too.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    // Android shows its prompt only once the app has a channel.
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSystemSettings: () => Linking.openSettings(),

  async notifyNewArticles(groups) {
    const { title, body, feedId } = formatNotification(groups);
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, data: feedId === undefined ? {} : { feedId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const feedId = notification.request.content.data?.feedId;
      listener(typeof feedId === 'number' ? feedId : undefined);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
