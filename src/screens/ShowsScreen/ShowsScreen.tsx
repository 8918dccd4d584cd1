import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function ShowsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Shows" />
    </Screen>
  );
}
