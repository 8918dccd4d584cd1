import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NotificationPermission } from '../notifications/notifier';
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
  const { notifier, appLifecycle } = useServices();
  const [isEnabled, storeIsEnabled] = useSetting('notificationsEnabled');
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermission(),
  });
  // The user may have changed the permission in the system's settings.
  useEffect(() => appLifecycle.subscribe(() => void refetch()), [appLifecycle, refetch]);

  const { mutate: setIsEnabled } = useMutation({
    async mutationFn(shouldEnable: boolean) {
      if (shouldEnable) await notifier.requestPermission();
      await refetch();
      // Stored after a refusal too, so that granting the permission later needs no second step.
      storeIsEnabled(shouldEnable);
    },
  });
  const { mutate: openSystemSettings } = useMutation({
    mutationFn: () => notifier.openSystemSettings(),
    onSuccess: () => refetch(),
  });

  const isBlocked = permission === 'denied' || (isEnabled && permission === 'undetermined');
  return { isEnabled, permission, isBlocked, setIsEnabled, openSystemSettings };
}
