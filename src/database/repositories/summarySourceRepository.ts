import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gte } from 'drizzle-orm';
import type { Article, Feed } from '../../types';
import { isAnyOf, rankWithinFeed } from '../conditions';
import type { Database } from '../createDatabase';
import { articleContents, articles, feeds } from '../schema';
import { articleSearch, removeTokenSeparators } from '../searchIndex';
import { displayedArticleTitle } from './translationRepository';

interface ArticleText extends Pick<Article, 'id' | 'title' | 'url'> {
  feed: Feed;
  /** The original as plain text. */
  bodyText: string;
  /** Null unless the translation is active. */
  translatedHtml: string | null;
}

/** Lists the texts of the articles that still exist, in the order of `ids`. */
export async function listArticleTexts(database: Database, ids: number[]): Promise<ArticleText[]> {
  const { articleId, translatedHtml, translationActive } = articleContents;
  const rows = await database
    .select({
      id: articles.id,
      url: articles.url,
      title: displayedArticleTitle,
      feed: feeds,
      bodyText: articleSearch.body,
      translatedHtml,
    })
    .from(articles)
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .innerJoin(articleSearch, eq(articleSearch.rowid, articles.id))
    .leftJoin(articleContents, and(eq(articleId, articles.id), eq(translationActive, true)))
    .where(isAnyOf(articles.id, ids));
  return rows
    .map((row) => ({ ...row, bodyText: removeTokenSeparators(row.bodyText) }))
    .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

/**
 * Lists the visible articles of the last 7 days, round-robin across the feeds and newest first
 * within each, so that one feed cannot exhaust `limit`.
 */
export async function listWeekArticleIds(
  database: Database,
  feedIds: number[],
  limit: number,
): Promise<number[]> {
  const { id, feedId, hidden, publishedAt } = articles;
  const rows = await database
    .select({ id })
    .from(articles)
    .where(
      and(gte(publishedAt, subDays(new Date(), 7)), isAnyOf(feedId, feedIds), eq(hidden, false)),
    )
    .orderBy(rankWithinFeed(feedId, publishedAt), desc(publishedAt))
    .limit(limit);
  return rows.map((row) => row.id);
}
