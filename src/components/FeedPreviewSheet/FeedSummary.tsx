import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FetchedFeed } from '../../feeds/fetching/fetchFeed';
import { formatCount, joinMetadata } from '../../utils/formatting';
import { getDisplayHost } from '../../utils/urls';
import { Artwork } from '../Artwork';
import { Text } from '../Text';
import { styles } from './FeedPreviewSheet.styles';
import { ITEM_NOUNS } from './itemNouns';

export function FeedSummary({ feed }: { feed: FetchedFeed }): ReactNode {
  const host = getDisplayHost(feed.siteUrl ?? feed.url);
  const { singular, plural } = ITEM_NOUNS[feed.kind];
  return (
    <View style={styles.summary}>
      <Artwork name={feed.title ?? host} imageUrl={feed.imageUrl} size={64} />
      <View style={styles.summaryText}>
        <Text variant="metadata" color="onSurfaceVariant">
          {joinMetadata(host, formatCount(feed.items.length, singular, plural))}
        </Text>
        {feed.description !== null && (
          <Text variant="secondary" numberOfLines={3}>
            {feed.description}
          </Text>
        )}
      </View>
    </View>
  );
}
