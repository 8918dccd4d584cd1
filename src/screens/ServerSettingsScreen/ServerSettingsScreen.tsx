import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function ServerSettingsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="ServerSettings" />
    </Screen>
  );
}
