import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function StorageScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Storage" />
    </Screen>
  );
}
