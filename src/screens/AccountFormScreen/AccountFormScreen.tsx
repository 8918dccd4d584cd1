import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function AccountFormScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="AccountForm" />
    </Screen>
  );
}
