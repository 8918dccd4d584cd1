import { useMutation } from '@tanstack/react-query';
import { updateFeeds } from '../../../database/repositories/feedRepository';
import { useServices } from '../../../hooks/useServices';
import type { Feed } from '../../../types';

type FeedOptions = Partial<Pick<Feed, 'notify' | 'showHeadlines' | 'translateAll' | 'offlineSave'>>;

/** Returns a function that stores the feed's options and starts the work that they enable. */
export function useUpdateFeed(feedId: number): (options: FeedOptions) => void {
  const { database, entitlements } = useServices();
  const { mutate } = useMutation({
    mutationFn: (options: FeedOptions) => updateFeeds(database, [feedId], options),
    onSuccess(_result, { translateAll, offlineSave }) {
      if (translateAll || offlineSave) entitlements.catchUpRequests.emit();
    },
  });
  return mutate;
}
