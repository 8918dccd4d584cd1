import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { displayedArticleTitle, isExcerptArticle } from '../../articleExpressions';
import { cachePreparedQuery } from '../../cachePreparedQuery';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { Article, ArticleContent, Feed } from '../../entities';
import { articleContents, articles, feeds } from '../../schema';
import { articleSearch, readBodyText } from '../../searchIndex';

export type ArticleDetail = Article & { isExcerpt: boolean; content: ArticleContent; feed: Feed };

const prepareArticleQuery = cachePreparedQuery((database) =>
  database
    .select({
      ...getTableColumns(articles),
      isExcerpt: isExcerptArticle,
      content: articleContents,
      feed: feeds,
    })
    .from(articles)
    .innerJoin(articleContents, eq(articleContents.articleId, articles.id))
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(eq(articles.id, sql.placeholder('id')))
    .prepare(),
);

export function getArticle(database: Database, id: number): Promise<ArticleDetail | undefined> {
  return prepareArticleQuery(database).get({ id });
}

export async function listExistingArticleIds(database: Database, ids: number[]): Promise<number[]> {
  const rows = await database
    .select({ id: articles.id })
    .from(articles)
    .where(isAnyOf(articles.id, ids));
  return rows.map(({ id }) => id);
}

export interface ArticleLink {
  id: number;
  feedId: number;
  url: string;
}

/** Lists the articles of `ids` that have a URL, in the order of their ids. */
export function listArticleLinks(database: Database, ids: number[]): Promise<ArticleLink[]> {
  return database
    .select({ id: articles.id, feedId: articles.feedId, url: sql<string>`${articles.url}` })
    .from(articles)
    .where(and(isAnyOf(articles.id, ids), isNotNull(articles.url)))
    .orderBy(articles.id);
}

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
    .map((row) => ({ ...row, bodyText: readBodyText(row.bodyText) }))
    .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}
