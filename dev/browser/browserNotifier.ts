import { formatNotification } from '../../src/notifications/formatNotification';
import type { NotificationPermission, Notifier } from '../../src/notifications/notifier';

const PERMISSION_KEY = 'notificationPermission';

function getQueryParameter(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

function storePermission(permission: NotificationPermission): void {
  localStorage.setItem(PERMISSION_KEY, permission);
}

/**
 * Logs notifications to the console. The permission prompt is accepted unless the page has the query
 * `notifications=denied`, and opening the system's settings grants the permission. The query
 * `tappedFeedId` simulates a launch by a tap on that feed's notification.
 */
export const browserNotifier: Notifier = {
  async getPermission() {
    const permission = localStorage.getItem(PERMISSION_KEY);
    return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
  },
  async requestPermission() {
    storePermission(getQueryParameter('notifications') === 'denied' ? 'denied' : 'granted');
  },
  openSystemSettings: async () => storePermission('granted'),
  notifyNewArticles: async (groups) => console.info('Notification', formatNotification(groups)),
  subscribeToTaps(listener) {
    const feedId = getQueryParameter('tappedFeedId');
    if (feedId) listener(Number(feedId));
    return () => undefined;
  },
};
