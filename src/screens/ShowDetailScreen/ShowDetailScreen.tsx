import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function ShowDetailScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="ShowDetail" />
    </Screen>
  );
}
