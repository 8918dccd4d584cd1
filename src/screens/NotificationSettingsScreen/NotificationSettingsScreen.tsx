import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="NotificationSettings" />
    </Screen>
  );
}
