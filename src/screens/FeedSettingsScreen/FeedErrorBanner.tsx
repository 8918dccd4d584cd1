import type { ReactNode } from 'react';
import { getFeedErrorMessage } from '../../feeds/feedError';
import { useServices } from '../../hooks/useServices';
import type { Feed } from '../../types';
import { RetryBanner } from './RetryBanner';

/** Names the cause of the last refresh's failure. Empty if that refresh succeeded. */
export function FeedErrorBanner({ feed }: { feed: Feed }): ReactNode {
  const { feeds, filters, notices } = useServices();

  async function retryFeed(): Promise<void> {
    await feeds.retryFeed(feed);
    await filters.applyRules();
    notices.showNotice(`${feed.title} is up to date`);
  }

  const cause = feed.errorCode && getFeedErrorMessage(feed.errorCode);
  return <RetryBanner title="Can’t update" cause={cause} onRetry={retryFeed} />;
}
