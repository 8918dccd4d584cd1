import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useSetting } from '../../hooks/useSetting';
import { useValidFilterQuery } from '../../queries/articleQueries';
import type { TabParams } from '../../types';

const DEFAULT_FILTER: ArticleFilter = { view: 'unread' };

/** Returns Home's filter and its setter. It is a route parameter, so that other screens can set it. */
export function useHomeFilter(): [ArticleFilter, (filter: ArticleFilter) => void] {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Home'>>();
  const requestedFilter = useRoute<RouteProp<TabParams, 'Home'>>().params?.filter ?? DEFAULT_FILTER;
  const { data: filter = requestedFilter } = useValidFilterQuery(requestedFilter);
  const [isOldestFirst] = useSetting('isOldestFirst');
  const orderedFilter = { ...filter, isOldestFirst };
  return [orderedFilter, (nextFilter) => navigation.setParams({ filter: nextFilter })];
}
