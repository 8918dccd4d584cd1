import { useNavigation } from '@react-navigation/native';
import type { ArticleFilter } from '../database/repositories/articleRepository';
import type { Feed } from '../types';
import { useOpenArticleList } from './useOpenArticleList';

/** Returns a function that opens a show's episodes or any other feed's articles. */
export function useOpenFeed(): (feed: Feed, view?: ArticleFilter['view']) => void {
  const navigation = useNavigation();
  const openArticleList = useOpenArticleList();
  return (feed, view = 'unread') => {
    if (feed.kind === 'podcast') navigation.navigate('ShowDetail', { feedUrl: feed.url });
    else openArticleList({ view, feedId: feed.id });
  };
}
