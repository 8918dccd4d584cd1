import type {
  ArticleGroup,
  NotificationPermission,
  Notifier,
} from '../../src/notifications/notifier';
import { createEmitter } from '../../src/utils/createEmitter';

export function createFakeNotifier() {
  let permission: NotificationPermission = 'granted';
  const shownNotifications: ArticleGroup[][] = [];
  const taps = createEmitter<number | undefined>();

  const notifier: Notifier = {
    getPermission: async () => permission,
    requestPermission: async () => {},
    openSystemSettings: async () => {},
    notifyNewStories: async (groups) => void shownNotifications.push(groups),
    subscribeToTaps: taps.subscribe,
  };

  function denyPermission() {
    permission = 'denied';
  }

  return { ...notifier, shownNotifications, denyPermission, tapNotification: taps.emit };
}
