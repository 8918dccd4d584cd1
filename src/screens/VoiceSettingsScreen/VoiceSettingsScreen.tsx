import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function VoiceSettingsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="VoiceSettings" />
    </Screen>
  );
}
