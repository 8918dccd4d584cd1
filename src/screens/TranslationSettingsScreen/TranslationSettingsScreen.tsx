import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function TranslationSettingsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="TranslationSettings" />
    </Screen>
  );
}
