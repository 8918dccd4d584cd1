import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Privacy" />
    </Screen>
  );
}
