import { type ReactNode, useState } from 'react';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { QueryContent } from '../../../components/QueryContent';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useFeedPreviewQuery } from '../../../queries/feedQueries';
import type { Feed } from '../../../types';
import { FeedSummary } from './FeedSummary';
import { LatestItems } from './LatestItems';
import { SubscriptionControls } from './SubscriptionControls';

interface FeedPreviewSheetProps {
  target: { address: string; title?: string; isTopic?: boolean };
  /** Called after the sheet has closed. */
  onSubscribed: (feed: Feed) => void;
  onClose: () => void;
}

export function FeedPreviewSheet({
  target,
  onSubscribed,
  onClose,
}: FeedPreviewSheetProps): ReactNode {
  const [{ address, title, isTopic }, setTarget] = useState(target);
  const preview = useFeedPreviewQuery(address);
  const skeleton = (
    <Card>
      <ListSkeleton layout="listRow" />
    </Card>
  );
  return (
    <Sheet title={title ?? preview.data?.feed.title ?? 'Preview'} layout="padded" onClose={onClose}>
      <QueryContent query={preview} skeleton={skeleton}>
        {({ feed, otherFeeds }) => (
          <>
            <FeedSummary feed={feed} />
            <SubscriptionControls
              feed={feed}
              options={{ title, isTopic }}
              onSubscribed={onSubscribed}
              onClose={onClose}
            />
            <LatestItems feed={feed} />
            {otherFeeds.length > 0 && (
              <Section title="Also on this site">
                <Card>
                  {otherFeeds.map((link) => (
                    <ListRow
                      key={link.url}
                      title={link.title ?? 'Another feed'}
                      onPress={() => setTarget({ address: link.url })}
                    />
                  ))}
                </Card>
              </Section>
            )}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
