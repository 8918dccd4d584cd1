import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function BackupScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Backup" />
    </Screen>
  );
}
