import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function SummariesScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Summaries" />
    </Screen>
  );
}
