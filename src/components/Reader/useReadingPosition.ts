import { debounce } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import type { ReadingPosition } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { createPositionStore, type PositionStore, START_POSITION } from '../NarratedList';

const SAVE_DELAY_MS = 300;

/**
 * Returns the position that an article's views share, and saves it when scrolling stops. An article
 * that was left at its end reopens at its start.
 */
export function useReadingPosition(
  articleId: number,
  storedPosition: ReadingPosition | undefined,
): PositionStore {
  const { articles, notices } = useServices();
  const [positionStore] = useState(() => createPositionStore(storedPosition));

  useEffect(() => {
    function savePosition(position: ReadingPosition): void {
      articles.saveReadingPosition(articleId, position).catch(notices.showError);
    }

    const scheduleSave = debounce(savePosition, SAVE_DELAY_MS);
    const unsubscribe = positionStore.subscribe((position) =>
      scheduleSave(position.isAtEnd ? START_POSITION : position),
    );
    // A rotation can move the article to another Reader, which loads the position before this unmounts.
    const rotation = Dimensions.addEventListener('change', () => {
      scheduleSave.cancel();
      savePosition(positionStore.getState());
    });
    return () => {
      rotation.remove();
      unsubscribe();
      scheduleSave.flush();
    };
  }, [articleId, articles, notices, positionStore]);

  return positionStore;
}
