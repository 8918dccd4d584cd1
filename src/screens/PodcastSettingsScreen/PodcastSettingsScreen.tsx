import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function PodcastSettingsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="PodcastSettings" />
    </Screen>
  );
}
