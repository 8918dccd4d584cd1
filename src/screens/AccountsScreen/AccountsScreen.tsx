import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function AccountsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Accounts" />
    </Screen>
  );
}
