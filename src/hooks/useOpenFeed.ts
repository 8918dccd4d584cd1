import { useNavigation } from '@react-navigation/native';
import type { ArticleFilter } from '../database/repositories/articleRepository';
import type { Feed } from '../types';
import { useShowArticles } from './useShowArticles';

/** Returns a function that opens a show's episodes or any other feed's articles. */
export function useOpenFeed(): (feed: Feed, view?: ArticleFilter['view']) => void {
  const navigation = useNavigation();
  const showArticles = useShowArticles();
  return (feed, view = 'unread') => {
    if (feed.kind === 'podcast') navigation.navigate('ShowDetail', { feedUrl: feed.url });
    else showArticles({ view, feedId: feed.id });
  };
}
