import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function PlaylistScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Playlist" />
    </Screen>
  );
}
