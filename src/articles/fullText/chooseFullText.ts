import { min } from 'date-fns/min';
import type { ExtractedPage } from '../../api/articleApi';
import type { ArticleDetail, FullText } from '../../database/repositories/articleRepository';
import type { TextSource } from '../../database/schema';
import { type Block, getBodyText, listImages } from '../blocks';
import { type FeedText, parseFeedText } from '../feedText/parseFeedText';
import { parseBlocks } from '../parseBlocks';
import { comparePage } from './comparePage';
import { completePage } from './completePage';

/** A page with this fraction of a complete feed text has the same text, less what was pruned. */
const MIN_EQUAL_LENGTH_FRACTION = 0.9;

/** Returns the text that the user has chosen for the article, or else for its feed. */
export function getChosenSource({ feed, textSource }: ArticleDetail): TextSource | null {
  return textSource ?? feed.textSource;
}

function countMedia(blocks: Block[]): number {
  return listImages(blocks).length + blocks.filter(({ type }) => type === 'media').length;
}

function isPageBetter(feedText: FeedText, pageBlocks: Block[]): boolean {
  const lengthFraction = getBodyText(pageBlocks).length / feedText.bodyText.length;
  if (!feedText.bodyText || lengthFraction >= 1) return true;
  const hasMoreMedia = countMedia(pageBlocks) > countMedia(feedText.blocks);
  return hasMoreMedia && (!feedText.isComplete || lengthFraction >= MIN_EQUAL_LENGTH_FRACTION);
}

interface PageContent {
  pageHtml: string | null;
  /** The body text of `pageHtml`, if the caller has already parsed it. */
  pageText?: string;
  isPaywalled: boolean;
}

/** Shows the text of `source`, and keeps `pageHtml` in either case, so that a switch needs no request. */
export function buildFullText(
  feedText: FeedText,
  source: TextSource,
  { pageHtml, pageText, isPaywalled }: PageContent,
): FullText {
  const fullHtml = source === 'page' ? pageHtml : null;
  return {
    fullHtml,
    unusedPageHtml: source === 'page' ? null : pageHtml,
    bodyText:
      fullHtml === null ? feedText.bodyText : (pageText ?? getBodyText(parseBlocks(fullHtml))),
    isPaywalled,
    // A subscriber's feed has the text that the page withholds.
    isPreview: isPaywalled && (source === 'page' || !feedText.isComplete),
  };
}

/** A manual article has only the page's metadata. A feed's item takes what it lacks. */
function getMetadata(article: ArticleDetail, page: ExtractedPage): Partial<FullText> {
  const metadata = {
    author: article.author ?? page.author,
    imageUrl: article.imageUrl ?? page.leadImageUrl,
  };
  if (article.feed.kind !== 'manual') return metadata;
  const publishedAt = page.publishedAt ? min([page.publishedAt, article.fetchedAt]) : undefined;
  return { ...metadata, title: page.title || article.title, siteName: page.siteName, publishedAt };
}

/** Chooses between the feed's text and `page`. Returns null if `page` is unrelated to the article. */
export function chooseFullText(
  article: ArticleDetail & { url: string },
  page: ExtractedPage,
): FullText | null {
  const feedText = parseFeedText(article);
  const pageBlocks = parseBlocks(page.html, article.url);
  const pageText = getBodyText(pageBlocks);
  const relation = comparePage({ article, feedText, page, pageText });
  // The user can ask for a page that was refused, but it never replaces a page that is stored.
  const isRequested = article.textSource === 'page' && article.content.fullHtml === null;
  if (relation === 'unrelated' && !isRequested) return null;

  const chosenSource = getChosenSource(article);
  if (relation !== 'same') {
    return buildFullText(feedText, chosenSource ?? 'feed', {
      pageHtml: page.html,
      isPaywalled: false,
    });
  }
  const source = chosenSource ?? (isPageBetter(feedText, pageBlocks) ? 'page' : 'feed');
  const pageHtml = completePage(page, pageBlocks, feedText);
  return {
    ...getMetadata(article, page),
    ...buildFullText(feedText, source, {
      pageHtml,
      pageText: pageHtml === page.html ? pageText : undefined,
      isPaywalled: page.isPreview,
    }),
  };
}
