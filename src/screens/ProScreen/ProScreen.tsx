import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function ProScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Pro" />
    </Screen>
  );
}
