import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function ReaderScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Reader" />
    </Screen>
  );
}
