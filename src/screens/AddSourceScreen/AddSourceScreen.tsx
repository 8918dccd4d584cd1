import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function AddSourceScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="AddSource" />
    </Screen>
  );
}
