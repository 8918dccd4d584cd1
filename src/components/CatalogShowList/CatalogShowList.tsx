import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CatalogEntry } from '../../api/catalogApi';
import { useCatalogArtworkLookup } from '../../queries/catalogQueries';
import { useSubscribedFeedLookup } from '../../queries/feedQueries';
import { getDisplayHost } from '../../utils/urls';
import { CatalogError } from '../CatalogError';
import { ListSkeleton } from '../ListSkeleton';
import { ShowRow } from '../ShowRow';
import { NoShowsFound } from './NoShowsFound';
import { SubscribeButton } from './SubscribeButton';

interface CatalogShowListProps {
  entries: UseQueryResult<CatalogEntry[]>;
  errorTitle: string;
  isRanked?: boolean;
  maxCount?: number;
  /** Replaces the refetch of `entries` when the user retries. */
  onRetry?: () => unknown;
}

export function CatalogShowList({
  entries,
  errorTitle,
  isRanked = false,
  maxCount,
  onRetry,
}: CatalogShowListProps): ReactNode {
  const getArtworkUrl = useCatalogArtworkLookup();
  const findSubscribedFeed = useSubscribedFeedLookup();
  if (entries.isPending) return <ListSkeleton layout="listRow" />;
  if (entries.isError) {
    return <CatalogError title={errorTitle} noun="shows" onRetry={onRetry ?? entries.refetch} />;
  }
  if (entries.data.length === 0) return <NoShowsFound />;

  return (
    <View>
      {entries.data.slice(0, maxCount).map(({ id, title, feedUrl, category }, index) => (
        <ShowRow
          key={id}
          show={{ title, url: feedUrl, imageUrl: getArtworkUrl(id) }}
          subtitle={category ?? getDisplayHost(feedUrl)}
          rank={isRanked ? index + 1 : undefined}
          accessory={
            <SubscribeButton
              title={title}
              feedUrl={feedUrl}
              isSubscribed={findSubscribedFeed(feedUrl) !== undefined}
            />
          }
        />
      ))}
    </View>
  );
}
