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
import { getSubscriptionLabels } from './getSubscriptionLabels';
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

  function openPreview(suggestion: Suggestion): void {
    Keyboard.dismiss();
    setPreviewTarget(suggestion);
  }

  function confirmSubscription({ feedUrl }: Suggestion, feed: Feed): void {
    setRedirects((previous) => ({ ...previous, [feedUrl]: feed.url }));
    notices.showNotice(`${getSubscriptionLabels(feed).confirmation} ${feed.title}`, {
      label: 'Open',
      onPress: () => openFeed(feed),
    });
  }

  function renderSuggestion(suggestion: Suggestion): ReactNode {
    const { feedUrl, title, subtitle, imageUrl } = suggestion;
    const subscribedFeed = findSubscribedFeed(redirects[feedUrl] ?? feedUrl);
    return (
      <ListRow
        key={feedUrl}
        title={title}
        subtitle={subtitle}
        leading={<Artwork name={title} imageUrl={imageUrl} size={40} />}
        trailing={
          subscribedFeed !== undefined && (
            <IconLabel
              icon={Check}
              label={getSubscriptionLabels(subscribedFeed).state}
              color="primary"
            />
          )
        }
        accessory={
          !subscribedFeed && (
            <FollowButton
              suggestion={suggestion}
              onFollowed={(feed) => confirmSubscription(suggestion, feed)}
            />
          )
        }
        onPress={() => openPreview(suggestion)}
      />
    );
  }

  return (
    <>
      <Card>{suggestions.map(renderSuggestion)}</Card>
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
