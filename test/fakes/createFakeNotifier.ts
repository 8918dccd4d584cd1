import type {
  ArticleGroup,
  NotificationPermission,
  Notifier,
} from '../../src/notifications/notifier';

export function createFakeNotifier() {
  let permission: NotificationPermission = 'granted';
  const shownNotifications: ArticleGroup[][] = [];

  const notifier: Notifier = {
    getPermission: async () => permission,
    requestPermission: async () => {},
    openSystemSettings: async () => {},
    notifyNewArticles: async (groups) => void shownNotifications.push(groups),
    subscribeToTaps: () => () => {},
  };

  function denyPermission() {
    permission = 'denied';
  }

  return { ...notifier, shownNotifications, denyPermission };
}
