import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { ArticleFilter } from '../../database/repositories/articleListRepository';
import { useFolders } from '../../hooks/useFolders';
import { useTags } from '../../hooks/useTags';
import type { TabParams } from '../../navigation/routes';
import { useFeedOptions } from './useFeedOptions';

const DEFAULT_FILTER: ArticleFilter = { view: 'unread' };

/**
 * Returns Home's filter and its setter. The filter is a route parameter, so that other screens can
 * set it. A folder, feed or tag that has been deleted since is left out.
 */
export function useHomeFilter(): [ArticleFilter, (filter: ArticleFilter) => void] {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Home'>>();
  const requested = useRoute<RouteProp<TabParams, 'Home'>>().params?.filter ?? DEFAULT_FILTER;
  const folders = useFolders().data ?? [];
  const feeds = useFeedOptions().data ?? [];
  const tags = useTags().data ?? [];

  const filter: ArticleFilter = {
    view: requested.view,
    folderId: folders.find(({ id }) => id === requested.folderId)?.id,
    feedId: feeds.find(({ id }) => id === requested.feedId)?.id,
    tagIds: tags.map(({ id }) => id).filter((id) => requested.tagIds?.includes(id)),
  };
  return [filter, (nextFilter) => navigation.setParams({ filter: nextFilter })];
}
