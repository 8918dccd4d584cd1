import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';
import { useShowArticles } from './useShowArticles';

/** Shows the unread articles on Home when the user taps a notification. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const showArticles = useShowArticles();
  const handleTap = useEffectEvent((feedId?: number) => showArticles({ view: 'unread', feedId }));
  useEffect(() => notifier.subscribeToTaps((feedId) => handleTap(feedId)), [notifier]);
}
