import { debounce } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import type { ReadingPosition } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { createPositionStore, type PositionStore } from '../NarratedList';

const SAVE_DELAY_MS = 300;

/** Returns the position that an article's views share, and saves it when scrolling stops. */
export function useReadingPosition(
  articleId: number,
  storedPosition: ReadingPosition | undefined,
): PositionStore {
  const { articles, notices } = useServices();
  const [positionStore] = useState(() => createPositionStore(storedPosition));

  useEffect(() => {
    const savePosition = debounce((position: ReadingPosition) => {
      articles.saveReadingPosition(articleId, position).catch(notices.showError);
    }, SAVE_DELAY_MS);
    const unsubscribe = positionStore.subscribe(savePosition);
    // A rotation can move the article to another Reader, which loads the position before this unmounts.
    const rotation = Dimensions.addEventListener('change', savePosition.flush);
    return () => {
      rotation.remove();
      unsubscribe();
      savePosition.flush();
    };
  }, [articleId, articles, notices, positionStore]);

  return positionStore;
}
