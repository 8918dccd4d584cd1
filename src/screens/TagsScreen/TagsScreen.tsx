import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function TagsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Tags" />
    </Screen>
  );
}
