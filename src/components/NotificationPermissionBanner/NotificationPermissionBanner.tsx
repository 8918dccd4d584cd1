import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useNotificationSetting } from '../../hooks/useNotificationSetting';
import { Banner } from '../Banner';

/** Explains why the notification switches are disabled. It is empty while they are not. */
export function NotificationPermissionBanner(): ReactNode {
  const { permission, isBlocked, setIsEnabled, openSystemSettings } = useNotificationSetting();
  if (!isBlocked) return null;

  const action =
    permission === 'denied'
      ? { label: 'Open settings', onPress: openSystemSettings }
      : { label: 'Allow', onPress: () => setIsEnabled(true) };
  return (
    <Banner
      icon={BellOff}
      title="Your device is blocking Earshot’s notifications"
      action={action}
    />
  );
}
