import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import type { ArticleListDefinition } from '../database/repositories/articleRepository';
import { createEmitter } from '../utils/createEmitter';
import { useIsTablet } from './useIsTablet';

interface OpenArticle {
  /** The article in a tablet's second pane. */
  paneArticleId: number | null;
  openArticle: (articleId: number) => void;
}

/** After a rotation, the Reader screen takes a pane's article, or gives the pane its own. */
export const paneChanges = createEmitter<{ paneId: string; articleId: number | null }>();

/** Opens an article of `list` beside it on a tablet, and on the Reader screen on a phone. */
export function useOpenArticle(list: ArticleListDefinition): OpenArticle {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const paneId = useId();
  const [paneArticleId, setPaneArticleId] = useState<number | null>(null);

  // If `openArticle` changed with `list`, each refresh would render every row again.
  const listRef = useRef(list);
  useEffect(() => {
    listRef.current = list;
  }, [list]);

  const openArticle = (articleId: number): void => {
    if (isTablet) setPaneArticleId(articleId);
    else navigation.navigate('Reader', { articleId, list: listRef.current, paneId });
  };

  const moveToScreen = useEffectEvent(() => {
    if (paneArticleId === null || !navigation.isFocused()) return;
    navigation.navigate('Reader', { articleId: paneArticleId, list, paneId });
  });
  useEffect(() => {
    if (!isTablet) moveToScreen();
  }, [isTablet]);

  useEffect(
    () =>
      paneChanges.subscribe((change) => {
        if (change.paneId === paneId) setPaneArticleId(change.articleId);
      }),
    [paneId],
  );

  return { paneArticleId: isTablet ? paneArticleId : null, openArticle };
}
