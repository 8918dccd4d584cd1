import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function SearchScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Search" />
    </Screen>
  );
}
