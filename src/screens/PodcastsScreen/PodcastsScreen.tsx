import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function PodcastsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Podcasts" />
    </Screen>
  );
}
