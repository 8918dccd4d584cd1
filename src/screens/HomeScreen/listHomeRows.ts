import { isSameDay } from 'date-fns/isSameDay';
import type { ArticleRowVariant } from '../../components/ArticleRow';
import type { ExcerptedArticle } from '../../library/addListExcerpts';
import type { Settings } from '../../stores/settingsStore';

export interface ArticleEntry {
  type: ArticleRowVariant;
  key: string;
  article: ExcerptedArticle;
}

export type HomeRow =
  | ArticleEntry
  | { type: 'spacer'; key: string }
  | { type: 'banner'; key: string }
  | { type: 'day'; key: string; date: Date };

interface RowOptions {
  layout: Settings['homeLayout'];
  hasBanner: boolean;
  /** Whether the window is tall enough for a lead article's image and title. */
  fitsLead: boolean;
}

/**
 * The first row is a constant spacer, under the filter chips. The list keeps its first visible row
 * in position, so new articles push a list that is at its top and leave a scrolled one where it is.
 */
export function listHomeRows(
  articles: ExcerptedArticle[],
  { layout, hasBanner, fitsLead }: RowOptions,
): HomeRow[] {
  const rows: HomeRow[] = [{ type: 'spacer', key: 'spacer' }];
  for (const [index, article] of articles.entries()) {
    const date = article.publishedAt;
    const previous = articles[index - 1];
    if (layout === 'compact' && !(previous && isSameDay(previous.publishedAt, date))) {
      rows.push({ type: 'day', key: date.toDateString(), date });
    }
    const type = layout === 'magazine' && fitsLead && index === 0 ? 'lead' : layout;
    rows.push({ type, key: String(article.id), article });
    // With a constant key, a list that is anchored on the banner would follow it to a new article.
    if (hasBanner && index === 0) rows.push({ type: 'banner', key: `banner-${article.id}` });
  }
  return rows;
}

/** Lists the unread articles from the row with `startKey` up to, but excluding, `endIndex`. */
export function listPassedArticleIds(
  rows: HomeRow[],
  startKey: string,
  endIndex: number,
): number[] {
  const startIndex = rows.findIndex(({ key }) => key === startKey);
  if (startIndex === -1) return [];
  return rows
    .slice(startIndex, endIndex)
    .flatMap((row) => ('article' in row && !row.article.read ? [row.article.id] : []));
}
