import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Funnel from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useIsLibraryEmpty } from '../../queries/articleQueries';
import { useArticleFeedsQuery } from '../../queries/feedQueries';
import { useIsOnline } from '../../queries/useIsOnline';
import { isNarrowedFilter } from '../../utils/isNarrowedFilter';
import { useRefreshFailures } from './useRefreshFailures';

interface HomeEmptyStateProps {
  filter: ArticleFilter;
  onChangeFilter: (filter: ArticleFilter) => void;
}

export function HomeEmptyState({ filter, onChangeFilter }: HomeEmptyStateProps): ReactNode {
  const navigation = useNavigation();
  const isLibraryEmpty = useIsLibraryEmpty();
  const isNarrowed = isNarrowedFilter(filter);
  const isOnline = useIsOnline();
  const { failingFeeds, failingAccounts } = useRefreshFailures();
  const { data: feeds = [] } = useArticleFeedsQuery();
  const areAllFeedsOffHome = feeds.length > 0 && feeds.every((feed) => !feed.showsOnHome);
  const showAllAction = {
    label: 'Show all stories',
    onPress: () => onChangeFilter({ ...filter, view: 'all' }),
  };

  if (areAllFeedsOffHome && filter.view !== 'saved' && !isNarrowed) {
    return (
      <EmptyState
        icon={EyeOff}
        title="Your sources are kept off Home"
        message="Open one in Sources, or turn on Show on Home in its settings."
        action={{
          label: 'Open Sources',
          onPress: () => navigation.navigate('Tabs', { screen: 'Sources' }),
        }}
      />
    );
  }
  if (isLibraryEmpty || (filter.view === 'all' && !isNarrowed)) {
    return (
      <EmptyState
        title="No stories yet — add a source."
        message="Follow a site, a channel or a topic and its stories appear here."
        action={{
          label: 'Add source',
          icon: Plus,
          onPress: () => navigation.navigate('AddSource', { tab: 'search', showsTopics: true }),
        }}
      />
    );
  }
  if (isNarrowed && filter.view !== 'unread') {
    return (
      <EmptyState
        icon={Funnel}
        title="No matching stories"
        message="No story fits all of the filters you chose."
        action={{ label: 'Clear filters', onPress: () => onChangeFilter({ view: filter.view }) }}
      />
    );
  }
  if (filter.view === 'saved') {
    return (
      <EmptyState
        icon={Bookmark}
        title="Nothing saved yet"
        message="Swipe a story to the left to keep it here, ready to hear offline."
        action={{ label: 'Show unread stories', onPress: () => onChangeFilter({ view: 'unread' }) }}
      />
    );
  }
  if (!isOnline || failingFeeds.length + failingAccounts.length > 0) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Nothing unread so far"
        message="Earshot couldn’t check all of your sources, so there may be new stories."
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icon={CheckCheck}
      title={isNarrowed ? 'Nothing unread here' : 'You’re all caught up'}
      message="New stories appear here as your sources publish them."
      action={showAllAction}
    />
  );
}
