import { useNavigation } from '@react-navigation/native';
import { useShowArticles } from '../../hooks/useShowArticles';
import type { Feed } from '../../types';

/** Returns a function that opens a show's episodes or any other feed's articles. */
export function useOpenFeed(): (feed: Feed) => void {
  const navigation = useNavigation();
  const showArticles = useShowArticles();
  return (feed) => {
    if (feed.kind === 'podcast') navigation.navigate('ShowDetail', { feedUrl: feed.url });
    else showArticles({ view: 'unread', feedId: feed.id });
  };
}
