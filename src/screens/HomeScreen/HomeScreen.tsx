import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Home" />
    </Screen>
  );
}
