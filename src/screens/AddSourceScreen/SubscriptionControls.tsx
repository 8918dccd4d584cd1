import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { styles } from '../../components/FeedPreviewSheet/FeedPreviewSheet.styles';
import type { FetchedFeed } from '../../feeds/fetching/fetchFeed';
import type { SubscriptionOptions } from '../../feeds/storing/storeFeed';
import { useOpenFeed } from '../../hooks/useOpenFeed';
import { useServices } from '../../hooks/useServices';
import { useSubscribedFeedLookup } from '../../queries/feedQueries';
import { useCommand } from '../../queries/useCommand';
import type { Feed } from '../../types';
import { FolderChip } from './FolderChip';
import { getSubscriptionLabels } from './getSubscriptionLabels';

interface SubscriptionControlsProps {
  feed: FetchedFeed;
  options: SubscriptionOptions;
  onSubscribed: (feed: Feed) => void;
  onClose: () => void;
}

export function SubscriptionControls({
  feed,
  options,
  onSubscribed,
  onClose,
}: SubscriptionControlsProps): ReactNode {
  const { feeds } = useServices();
  const openFeed = useOpenFeed();
  const findSubscribedFeed = useSubscribedFeedLookup();
  const [folderId, setFolderId] = useState<number | null>(null);
  const subscription = useCommand({
    mutationFn: () => feeds.subscribeToFeed(feed, { ...options, folderId }),
    onSuccess(addedFeed) {
      onClose();
      onSubscribed(addedFeed);
    },
  });

  const subscribedFeed = findSubscribedFeed(feed.url);
  if (subscribedFeed) {
    const onPress = (): void => {
      onClose();
      openFeed(subscribedFeed);
    };
    return (
      <Banner
        icon={Check}
        title={getSubscriptionLabels(subscribedFeed).duplicate}
        action={{ label: 'Open', onPress }}
      />
    );
  }

  return (
    <View style={styles.controls}>
      <View style={styles.mainControl}>
        <Button
          icon={Plus}
          label={getSubscriptionLabels(feed).action}
          isLoading={subscription.isPending}
          onPress={subscription.mutate}
        />
      </View>
      <FolderChip folderId={folderId} onChange={setFolderId} />
    </View>
  );
}
