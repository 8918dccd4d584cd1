import { MAX_EXCERPT_WORD_COUNT } from '../../database/articleExpressions';
import type { Database } from '../../database/createDatabase';
import {
  type ArticleDetail,
  type FullText,
  listLatestFeedItems,
} from '../../database/repositories/articleRepository';
import { convertHtmlToText } from '../../utils/convertHtmlToText';
import { countWords } from '../../utils/countWords';
import { type FeedItem, type FeedText, parseFeedText } from '../feedText/parseFeedText';
import { buildFullText, getChosenSource } from './chooseFullText';

const SAMPLE_SIZE = 5;
const MIN_COMPLETE_COUNT = 3;

/** Returns the page's text, whether or not it is the one that is shown. */
export function getPageHtml({ content }: ArticleDetail): string | null {
  return content.fullHtml ?? content.unusedPageHtml;
}

/** Counting words costs a fraction of a parse, but includes captions, footers and related links. */
function isCompleteItem(item: FeedItem): boolean {
  const isLong = countWords(convertHtmlToText(item.content.excerptHtml)) > MAX_EXCERPT_WORD_COUNT;
  return isLong && parseFeedText(item).isComplete;
}

/** In a feed that carries whole articles, even a short item is whole unless it is truncated. */
async function isWholeArticle(
  database: Database,
  { id, feedId }: ArticleDetail,
  feedText: FeedText,
): Promise<boolean> {
  if (!feedText.bodyText || feedText.isTruncated) return false;
  const samples = await listLatestFeedItems(database, feedId, SAMPLE_SIZE);
  let completeCount = 0;
  for (const item of samples) {
    if (item.id === id ? feedText.isComplete : isCompleteItem(item)) completeCount += 1;
    if (completeCount === MIN_COMPLETE_COUNT) return true;
  }
  return false;
}

/** Returns the article's text if the device has it already, so that no request is needed. */
export async function chooseStoredText(
  database: Database,
  article: ArticleDetail,
): Promise<FullText | null> {
  const { content, isPaywalled } = article;
  const feedText = parseFeedText(article);
  const pageHtml = getPageHtml(article);
  const source = getChosenSource(article);
  const isStored = source
    ? source === 'feed' || content.unusedPageHtml !== null
    : pageHtml === null && (await isWholeArticle(database, article, feedText));
  return isStored ? buildFullText(feedText, source ?? 'feed', { pageHtml, isPaywalled }) : null;
}
