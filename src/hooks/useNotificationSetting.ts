import type { NotificationPermission } from '../notifications/notifier';
import { useNotificationPermissionQuery } from '../queries/notificationQueries';
import { useCommand } from '../queries/useCommand';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

interface NotificationSetting {
  isEnabled: boolean;
  /** Undefined while it loads. */
  permission: NotificationPermission | undefined;
  /** Whether the system's permission is refused, or is missing although the setting is enabled. */
  isBlocked: boolean;
  /** Enabling requests the permission first. */
  setIsEnabled: (isEnabled: boolean) => void;
  openSystemSettings: () => void;
}

export function useNotificationSetting(): NotificationSetting {
  const { notifier } = useServices();
  const [isEnabled, storeIsEnabled] = useSetting('notificationsEnabled');
  const { data: permission, refetch } = useNotificationPermissionQuery();

  const { mutate: setIsEnabled } = useCommand({
    async mutationFn(shouldEnable: boolean) {
      if (shouldEnable) await notifier.requestPermission();
      await refetch();
      // `shouldEnable` is stored even if the permission is refused, so that notifications start
      // when the user grants it later.
      storeIsEnabled(shouldEnable);
    },
  });
  const { mutate: openSystemSettings } = useCommand({
    mutationFn: () => notifier.openSystemSettings(),
    onSuccess: () => refetch(),
  });

  const isBlocked = permission === 'denied' || (isEnabled && permission === 'undetermined');
  return { isEnabled, permission, isBlocked, setIsEnabled, openSystemSettings };
}
