import type { ReactNode } from 'react';
import { Artwork } from '../../components/Artwork';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListRow } from '../../components/ListRow';
import type { RowLayoutProps } from '../../components/RowLayout';
import { Text } from '../../components/Text';
import { describeFeedError } from '../../feeds/feedError';
import type { FeedWithCount } from '../../feeds/feedTree';
import { useClockText } from '../../hooks/useClockText';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import { useOpenFeed } from '../../hooks/useOpenFeed';
import { FeedMenu } from './FeedMenu';

interface FeedRowProps {
  feed: FeedWithCount;
  selection: MultiSelection;
}

export function FeedRow({ feed, selection }: FeedRowProps): ReactNode {
  const openFeed = useOpenFeed();
  const errorText = useClockText(() => describeFeedError(feed) ?? '');
  const content: RowLayoutProps = {
    title: feed.title,
    subtitle: errorText,
    subtitleColor: 'error',
    leading: <Artwork name={feed.title} imageUrl={feed.imageUrl} size={28} />,
    trailing: feed.unreadCount > 0 && (
      <Text variant="numeric" color="onSurfaceVariant">
        {feed.unreadCount}
      </Text>
    ),
  };

  if (selection.selectedIds) {
    return (
      <ChoiceRow
        {...content}
        role="checkbox"
        isSelected={selection.selectedIds.includes(feed.id)}
        onPress={() => selection.toggleId(feed.id)}
      />
    );
  }
  // The key closes the menu's dialogs if the list recycles this row for another feed.
  return (
    <ListRow
      {...content}
      onPress={() => openFeed(feed, feed.unreadCount > 0 ? 'unread' : 'all')}
      accessory={<FeedMenu key={feed.id} feed={feed} />}
    />
  );
}
