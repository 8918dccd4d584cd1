import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export function PodcastCategoriesScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="PodcastCategories" />
    </Screen>
  );
}
