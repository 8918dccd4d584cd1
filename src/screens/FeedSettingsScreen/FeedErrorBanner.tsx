import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { getFeedErrorMessage } from '../../feeds/feedError';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { Feed } from '../../types';

/** Names the cause of the last refresh's failure. Empty if that refresh succeeded. */
export function FeedErrorBanner({ feed }: { feed: Feed }): ReactNode {
  const { feeds, filters, notices } = useServices();
  const retry = useCommand({
    mutationFn: () => feeds.retryFeed(feed).then(filters.applyRules),
    onSuccess: () => notices.showNotice(`${feed.title} is up to date`),
  });

  if (!feed.errorCode) return null;
  if (retry.isPending) return <Banner icon={RefreshCw} title="Trying again…" />;
  return (
    <Banner
      isError
      icon={TriangleAlert}
      title="Can’t update"
      detail={getFeedErrorMessage(feed.errorCode)}
      action={{ label: 'Retry', onPress: retry.mutate }}
    />
  );
}
