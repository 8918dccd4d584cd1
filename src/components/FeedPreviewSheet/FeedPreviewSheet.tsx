import { type ReactNode, useState } from 'react';
import type { FetchedFeed } from '../../feeds/fetching/fetchFeed';
import { useFeedPreviewQuery } from '../../queries/feedQueries';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { ListSkeleton } from '../ListSkeleton';
import { QueryContent } from '../QueryContent';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { FeedSummary } from './FeedSummary';
import { LatestItems } from './LatestItems';

export interface PreviewTarget {
  address: string;
  title?: string;
  isTopic?: boolean;
}

interface FeedPreviewSheetProps {
  target: PreviewTarget;
  /** `target` changes when the user chooses another feed of the same site. */
  renderControls: (feed: FetchedFeed, target: PreviewTarget) => ReactNode;
  onClose: () => void;
}

export function FeedPreviewSheet({
  target: initialTarget,
  renderControls,
  onClose,
}: FeedPreviewSheetProps): ReactNode {
  const [target, setTarget] = useState(initialTarget);
  const preview = useFeedPreviewQuery(target.address);
  const skeleton = (
    <Card>
      <ListSkeleton layout="listRow" />
    </Card>
  );
  return (
    <Sheet
      title={target.title ?? preview.data?.feed.title ?? 'Preview'}
      layout="padded"
      onClose={onClose}
    >
      <QueryContent query={preview} skeleton={skeleton}>
        {({ feed, otherFeeds }) => (
          <>
            <FeedSummary feed={feed} />
            {renderControls(feed, target)}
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
