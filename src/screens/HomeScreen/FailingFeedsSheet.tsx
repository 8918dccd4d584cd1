import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Artwork } from '../../components/Artwork';
import { ListRow } from '../../components/ListRow';
import { ListSheet } from '../../components/ListSheet';
import type { FailingFeed } from '../../database/repositories/feedRepository';
import { describeFeedError } from '../../feeds/feedError';

interface FailingFeedsSheetProps {
  feeds: FailingFeed[];
  onClose: () => void;
}

export function FailingFeedsSheet({ feeds, onClose }: FailingFeedsSheetProps): ReactNode {
  const { navigate } = useNavigation();

  function openFeedSettings(feedId: number): void {
    onClose();
    navigate('FeedSettings', { feedId });
  }

  return (
    <ListSheet
      title="Failed to update"
      items={feeds.map((feed) => ({ ...feed, label: feed.title }))}
      onClose={onClose}
      renderItem={(feed) => (
        <ListRow
          title={feed.title}
          subtitle={describeFeedError(feed) ?? undefined}
          subtitleColor="error"
          leading={<Artwork name={feed.title} imageUrl={feed.imageUrl} size={28} />}
          onPress={() => openFeedSettings(feed.id)}
        />
      )}
    />
  );
}
