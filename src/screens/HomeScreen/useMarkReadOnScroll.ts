import { useRef } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { type HomeRow, listPassedArticleIds } from './listHomeRows';

/** Each write reloads the list, so the articles that pass within this time share one. */
const BATCH_DELAY_MS = 600;

/** Returns the handler of a scroll. It takes the index of the first visible row. */
export function useMarkReadOnScroll(rows: HomeRow[]): (firstVisibleIndex: number) => void {
  const { articles, notices } = useServices();
  const [isEnabled] = useSetting('marksReadOnScroll');
  // A key, because an insertion above changes the index without the user having passed anything.
  const firstVisibleKey = useRef(rows[0]?.key);
  const pendingIds = useRef<number[]>([]);

  function markPendingRead(): void {
    articles.setRead(pendingIds.current.splice(0), true).catch(notices.showError);
  }

  return (firstVisibleIndex) => {
    const previousKey = firstVisibleKey.current;
    firstVisibleKey.current = rows[firstVisibleIndex]?.key;
    if (!isEnabled || previousKey === undefined || previousKey === firstVisibleKey.current) return;

    const passedIds = listPassedArticleIds(rows, previousKey, firstVisibleIndex);
    if (passedIds.length > 0 && pendingIds.current.length === 0) {
      setTimeout(markPendingRead, BATCH_DELAY_MS);
    }
    pendingIds.current.push(...passedIds);
  };
}
