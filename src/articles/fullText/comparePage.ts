import type { ExtractedPage } from '../../api/articleApi';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { countWords } from '../../utils/countWords';
import { getHostAndPath, getUrlKey } from '../../utils/urlKeys';
import { getDisplayHost } from '../../utils/urls';
import type { Block } from '../blocks';
import type { FeedText } from '../feedText/parseFeedText';
import { containsText, getSharedFraction, listKeywords } from './textSimilarity';

interface PageComparison {
  article: ArticleDetail & { url: string };
  feedText: FeedText;
  page: ExtractedPage;
  pageText: string;
}

/**
 * A `referenced` page is not the item's own: the item comments on it, as in a link blog, or is one
 * of its many posts. An `unrelated` page is a consent wall, a home page or another article.
 */
type PageRelation = 'same' | 'referenced' | 'unrelated';

const MIN_SHARED_TITLE_FRACTION = 0.6;
/** A page that a redirect led to needs more evidence than the one at the item's own address. */
const MIN_SHARED_KEYWORD_FRACTIONS = { direct: 0.35, redirected: 0.6 };
/** With fewer keywords in the item, a mismatch is no evidence against the page at its own address. */
const MIN_KEYWORD_COUNT = 10;
const MIN_SLUG_KEYWORD_COUNT = 3;
const MIN_COMMENT_WORD_COUNT = 4;
/** Any long page has most common words, so keywords are looked for only in its opening. */
const OPENING_LENGTH = 3000;
const MAX_COMPARED_BLOCK_COUNT = 8;
const FEED_SAMPLE_LENGTH = 500;
const SENTENCE_END_PATTERN = /[.!?:。！？]["'”’»)]*$/;
const DOMAIN_SUFFIX_PATTERN = /(?:\.(?:ac|com?|gov|net|org?))?\.[a-z]+$/;
const SLUG_PATTERN = /[a-z]+(?:[-_][a-z]+){2,}/gi;
const POST_ANCHOR_PATTERN = /#[\w-]*\d[\w-]*$/;

/** Returns `harbor` for both `news.harbor.co.uk` and `harbor.com`. */
function getSiteName(url: string): string | undefined {
  return getDisplayHost(url).replace(DOMAIN_SUFFIX_PATTERN, '').split('.').at(-1);
}

function hasSameTitle({ article, page }: PageComparison): boolean {
  return (
    getSharedFraction(listKeywords(article.title), listKeywords(page.title)) >=
    MIN_SHARED_TITLE_FRACTION
  );
}

function isRedirected({ article, page }: PageComparison): boolean {
  return getHostAndPath(page.finalUrl || article.url) !== getHostAndPath(article.url);
}

/** A site may redirect every page that it withholds to its home page, which has their teasers. */
function isRedirectedToHomePage(comparison: PageComparison): boolean {
  const { article, page } = comparison;
  return (
    isRedirected(comparison) &&
    getSiteName(page.finalUrl) === getSiteName(article.url) &&
    getUrlKey(page.finalUrl) === getUrlKey(new URL(page.finalUrl).origin)
  );
}

function isOnAnotherSite({ article: { feed, url }, page }: PageComparison): boolean {
  if (feed.kind !== 'rss' || feed.siteUrl === null) return false;
  const pageSiteNames = [url, page.finalUrl || url].map(getSiteName);
  return !pageSiteNames.includes(getSiteName(feed.siteUrl));
}

/** An aggregator's item is a plain summary under the page's own title, or has no sentence at all. */
function isComment(comparison: PageComparison): boolean {
  const { article, feedText, pageText } = comparison;
  const isPlainSummary =
    feedText.blocks.length <= 2 && !/<(?:a|blockquote)\b/i.test(article.content.excerptHtml);
  if (isPlainSummary && hasSameTitle(comparison)) return false;
  const isOwnSentence = (block: Block): boolean =>
    block.type === 'text' &&
    SENTENCE_END_PATTERN.test(block.text) &&
    (countWords(block.text) >= MIN_COMMENT_WORD_COUNT || feedText.blocks.length > 1) &&
    !containsText(pageText, block.text);
  return feedText.blocks.slice(0, MAX_COMPARED_BLOCK_COUNT).some(isOwnSentence);
}

function isSameArticle(comparison: PageComparison): boolean {
  const { article, feedText, page, pageText } = comparison;
  if (hasSameTitle(comparison)) return true;
  const feedSample = feedText.bodyText.slice(0, FEED_SAMPLE_LENGTH);
  if (containsText(pageText, feedSample)) return true;

  const keywords = listKeywords(`${article.title} ${feedSample}`);
  if (!isRedirected(comparison) && (!feedSample || keywords.size < MIN_KEYWORD_COUNT)) return true;
  const pageKeywords = listKeywords(`${page.title} ${pageText.slice(0, OPENING_LENGTH)}`);
  return (
    getSharedFraction(keywords, pageKeywords) >=
    MIN_SHARED_KEYWORD_FRACTIONS[isRedirected(comparison) ? 'redirected' : 'direct']
  );
}

/** A manual article has only the words of its URL to compare. A short link has none, and matches. */
function matchesSlug(comparison: PageComparison): boolean {
  const { article, page, pageText } = comparison;
  const slug = new URL(article.url).pathname.match(SLUG_PATTERN)?.at(-1) ?? '';
  const keywords = listKeywords(slug);
  if (!isRedirected(comparison) || keywords.size < MIN_SLUG_KEYWORD_COUNT) return true;
  const pageKeywords = listKeywords(
    `${getHostAndPath(page.finalUrl)} ${page.title} ${pageText.slice(0, OPENING_LENGTH)}`,
  );
  return getSharedFraction(keywords, pageKeywords) >= MIN_SHARED_KEYWORD_FRACTIONS.redirected;
}

/** Decides how the page at an item's link relates to the item. */
export function comparePage(comparison: PageComparison): PageRelation {
  const { article, feedText } = comparison;
  if (isRedirectedToHomePage(comparison)) return 'unrelated';
  if (article.feed.kind === 'manual') return matchesSlug(comparison) ? 'same' : 'unrelated';
  if (feedText.bodyText && !feedText.isTruncated) {
    if (POST_ANCHOR_PATTERN.test(getUrlKey(article.url)) && !hasSameTitle(comparison)) {
      return 'referenced';
    }
    if (isOnAnotherSite(comparison) && isComment(comparison)) return 'referenced';
  }
  return isSameArticle(comparison) ? 'same' : 'unrelated';
}
