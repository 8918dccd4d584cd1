import { useEffect, useEffectEvent } from 'react';
import { useOpenArticleList } from './useOpenArticleList';
import { useServices } from './useServices';

/** Shows the unread articles on Home when the user taps a notification. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const openArticleList = useOpenArticleList();
  const handleTap = useEffectEvent((feedId?: number) =>
    openArticleList({ view: 'unread', feedId }),
  );
  useEffect(() => notifier.subscribeToTaps((feedId) => handleTap(feedId)), [notifier]);
}
