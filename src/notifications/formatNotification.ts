import { sumBy } from 'es-toolkit/math';
import { formatCount } from '../utils/formatting';
import type { ArticleGroup } from './notifier';

interface NotificationContent {
  title: string;
  body: string;
  /** Set if every article belongs to one named feed. */
  feedId?: number;
}

/** An expanded notification shows about this many lines. */
const MAX_LINE_COUNT = 5;
const DEFAULT_BODY = 'Tap to read or listen.';
const MUTED_FEED_BODY = 'Includes sources that you muted, because PRO has ended.';

export function formatNotification(groups: ArticleGroup[]): NotificationContent {
  const title = formatNewArticleCount(sumBy(groups, (group) => group.articleCount));
  const [firstGroup] = groups;
  if (firstGroup?.includesMutedFeed) return { title, body: MUTED_FEED_BODY };
  if (!firstGroup?.feed) return { title, body: DEFAULT_BODY };
  if (groups.length > 1) {
    return { title, body: joinLines(groups.map(describeGroup), 'more source') };
  }
  return {
    title: `${title} from ${firstGroup.feed.title}`,
    body: joinLines(firstGroup.headlines, 'more headline') || DEFAULT_BODY,
    feedId: firstGroup.feed.id,
  };
}

function formatNewArticleCount(articleCount: number): string {
  return formatCount(articleCount, 'new story', 'new stories');
}

function describeGroup({ feed, articleCount, headlines: [headline] }: ArticleGroup): string {
  if (!headline) return `${feed?.title}: ${formatNewArticleCount(articleCount)}`;
  return `${feed?.title}: ${headline}${articleCount > 1 ? ` (+${articleCount - 1})` : ''}`;
}

function joinLines(lines: string[], overflowNoun: string): string {
  const shownLines = lines.slice(0, MAX_LINE_COUNT);
  const omittedCount = lines.length - shownLines.length;
  if (omittedCount > 0) shownLines.push(`and ${formatCount(omittedCount, overflowNoun)}`);
  return shownLines.join('\n');
}
