import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function AiKeysScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="AiKeys" />
    </Screen>
  );
}
