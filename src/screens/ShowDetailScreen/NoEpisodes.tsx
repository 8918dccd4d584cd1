import CheckCheck from 'lucide-react-native/icons/check-check';
import Download from 'lucide-react-native/icons/download';
import Podcast from 'lucide-react-native/icons/podcast';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { EpisodeFilter } from '../../database/repositories/episodeRepository';

const EMPTY_STATES = {
  all: {
    icon: Podcast,
    title: 'No episodes yet',
    message: 'They appear here once the show publishes them.',
  },
  unplayed: {
    icon: CheckCheck,
    title: 'You’re all caught up',
    message: 'You have played every episode of this show.',
  },
  downloaded: {
    icon: Download,
    title: 'No downloads',
    message: 'Swipe an episode to the left to download it.',
  },
};

export function NoEpisodes({ subset, searchText }: EpisodeFilter): ReactNode {
  if (searchText === '') return <EmptyState {...EMPTY_STATES[subset]} />;
  return (
    <EmptyState
      icon={Search}
      title="No episodes found"
      message={`No title or show notes here contain “${searchText}”.`}
    />
  );
}
