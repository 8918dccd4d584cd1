import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function SourcesScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Sources" />
    </Screen>
  );
}
