import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function LicensesScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Licenses" />
    </Screen>
  );
}
