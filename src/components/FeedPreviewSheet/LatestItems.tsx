import type { ReactNode } from 'react';
import type { ParsedFeed } from '../../feeds/parseFeed';
import { deriveTitle } from '../../feeds/storing/identifyItems';
import { formatDay, formatDuration, joinMetadata } from '../../utils/formatting';
import { Card } from '../Card';
import { HeadlineRow } from '../HeadlineRow';
import { RowLayout } from '../RowLayout';
import { Section } from '../Section';
import { ITEM_NOUNS } from './itemNouns';

const ITEM_COUNT = 4;

export function LatestItems({ feed }: { feed: ParsedFeed }): ReactNode {
  const latestItems = [...feed.items]
    .sort((first, second) => Number(second.publishedAt) - Number(first.publishedAt))
    .slice(0, ITEM_COUNT);
  return (
    <Section title={`Latest ${ITEM_NOUNS[feed.kind].plural}`}>
      <Card>
        {latestItems.length === 0 && <RowLayout title="Nothing published yet" />}
        {latestItems.map(({ title, contentHtml, publishedAt, durationSec }, index) => (
          <HeadlineRow
            key={index}
            title={title ?? deriveTitle(contentHtml ?? '')}
            metadata={joinMetadata(
              publishedAt && formatDay(publishedAt),
              durationSec !== null && formatDuration(durationSec),
            )}
          />
        ))}
      </Card>
    </Section>
  );
}
