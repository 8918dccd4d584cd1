import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function OnboardingScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Onboarding" />
    </Screen>
  );
}
