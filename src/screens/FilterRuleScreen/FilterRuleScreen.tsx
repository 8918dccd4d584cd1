import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function FilterRuleScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="FilterRule" />
    </Screen>
  );
}
