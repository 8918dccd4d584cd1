import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { ListRow } from '../../components/ListRow';
import { useOpenFeed } from '../../hooks/useOpenFeed';
import { useServices } from '../../hooks/useServices';
import { useSubscribedFeedLookup } from '../../queries/feedQueries';
import type { Feed } from '../../types';
import { FollowButton } from './FollowButton';
import { SubscriptionSheet } from './SubscriptionSheet';

export interface Suggestion {
  /** What to preview: the feed's URL, or the typed address at which it was found. */
  address: string;
  feedUrl: string;
  title: string;
  subtitle: string;
  imageUrl: string | null;
  isTopic?: boolean;
}

/** Feeds to preview and follow. The list stays after a subscription, so that more can follow. */
export function SuggestionList({ suggestions }: { suggestions: Suggestion[] }): ReactNode {
  const { notices } = useServices();
  const findSubscribedFeed = useSubscribedFeedLookup();
  const openFeed = useOpenFeed();
  const [previewTarget, setPreviewTarget] = useState<Suggestion | null>(null);
  const [redirects, setRedirects] = useState<Record<string, string>>({});

  function isFollowed({ feedUrl }: Suggestion): boolean {
    return findSubscribedFeed(redirects[feedUrl] ?? feedUrl) !== undefined;
  }

  function openPreview(suggestion: Suggestion): void {
    Keyboard.dismiss();
    setPreviewTarget(suggestion);
  }

  function confirmSubscription({ feedUrl }: Suggestion, feed: Feed): void {
    setRedirects((previous) => ({ ...previous, [feedUrl]: feed.url }));
    notices.showNotice(`Subscribed to ${feed.title}`, {
      label: 'Open',
      onPress: () => openFeed(feed),
    });
  }

  return (
    <>
      <Card>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.feedUrl}
            title={suggestion.title}
            subtitle={suggestion.subtitle}
            leading={<Artwork name={suggestion.title} imageUrl={suggestion.imageUrl} size={40} />}
            trailing={
              isFollowed(suggestion) && (
                <IconLabel icon={Check} label="Subscribed" color="primary" />
              )
            }
            accessory={
              !isFollowed(suggestion) && (
                <FollowButton
                  suggestion={suggestion}
                  onFollowed={(feed) => confirmSubscription(suggestion, feed)}
                />
              )
            }
            onPress={() => openPreview(suggestion)}
          />
        ))}
      </Card>
      {previewTarget && (
        <SubscriptionSheet
          target={previewTarget}
          onSubscribed={(feed) => confirmSubscription(previewTarget, feed)}
          onClose={() => setPreviewTarget(null)}
        />
      )}
    </>
  );
}
