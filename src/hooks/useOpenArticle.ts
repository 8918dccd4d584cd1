import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useIsTablet } from './useIsTablet';

interface OpenArticle {
  /** The article in a tablet's second pane. */
  paneArticleId: number | null;
  openArticle: (articleId: number) => void;
}

/** Opens an article beside the list on a tablet, and on the Reader screen on a phone. */
export function useOpenArticle(): OpenArticle {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [articleId, setArticleId] = useState<number | null>(null);

  // When a rotation removes the second pane, its article moves to the Reader screen.
  useEffect(() => {
    if (!isTablet && articleId !== null && navigation.isFocused()) {
      navigation.navigate('Reader', { articleId });
    }
  }, [isTablet, articleId, navigation]);

  const openArticle = useCallback(
    (openedId: number) => {
      setArticleId(isTablet ? openedId : null);
      if (!isTablet) navigation.navigate('Reader', { articleId: openedId });
    },
    [isTablet, navigation],
  );

  return { paneArticleId: isTablet ? articleId : null, openArticle };
}
