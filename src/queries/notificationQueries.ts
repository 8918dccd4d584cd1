import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NotificationPermission } from '../notifications/notifier';
import { useAllServices } from './servicesContext';

export function useNotificationPermissionQuery(): UseQueryResult<NotificationPermission> {
  const { notifier, appLifecycle } = useAllServices();
  const query = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermission(),
  });
  const { refetch } = query;
  // The user may have changed the permission in the system's settings.
  useEffect(() => appLifecycle.subscribe(() => void refetch()), [appLifecycle, refetch]);
  return query;
}
