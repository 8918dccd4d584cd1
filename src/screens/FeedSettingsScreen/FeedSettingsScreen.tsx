import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function FeedSettingsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="FeedSettings" />
    </Screen>
  );
}
