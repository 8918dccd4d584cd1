import { formatNotification } from '../../src/notifications/formatNotification';
import type { NotificationPermission, Notifier } from '../../src/notifications/notifier';

const PERMISSION_KEY = 'notificationPermission';

function storePermission(permission: NotificationPermission): void {
  localStorage.setItem(PERMISSION_KEY, permission);
}

/**
 * Logs notifications to the console. The permission prompt is accepted unless the page has the query
 * `notifications=denied`, and opening the system's settings grants the permission.
 */
export const browserNotifier: Notifier = {
  async getPermission() {
    const permission = localStorage.getItem(PERMISSION_KEY);
    return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
  },
  async requestPermission() {
    const isDenied = new URLSearchParams(window.location.search).get('notifications') === 'denied';
    storePermission(isDenied ? 'denied' : 'granted');
  },
  openSystemSettings: async () => storePermission('granted'),
  notifyNewStories: async (groups) => console.info('Notification', formatNotification(groups)),
  subscribeToTaps: () => () => undefined,
};
