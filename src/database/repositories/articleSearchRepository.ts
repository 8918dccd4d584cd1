import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import { articles, feeds } from '../schema';
import { articleSearch, buildMatchExpression, removeTokenSeparators } from '../searchIndex';
import { ARTICLE_LIST_COLUMNS, type ArticleListItem } from './articleListRepository';

export type ArticleSearchResult = ArticleListItem & {
  /** A passage of the body, split so that the parts at odd indexes are the matches. */
  snippetParts: string[];
};

const MATCH_DELIMITER = '\u001f';
const SNIPPET_TOKEN_COUNT = 16;

/** Finds the articles whose title or body has every term of `query`, most recently stored first. */
export async function searchArticles(
  database: Database,
  query: string,
  limit: number,
): Promise<ArticleSearchResult[]> {
  const matchExpression = buildMatchExpression(query);
  if (matchExpression === '') return [];

  const snippet = sql`snippet(${articleSearch}, 1, ${MATCH_DELIMITER}, ${MATCH_DELIMITER}, '…', ${SNIPPET_TOKEN_COUNT})`;
  const snippetParts = snippet.mapWith((text: string) =>
    removeTokenSeparators(text).split(MATCH_DELIMITER),
  );

  // FTS5 streams matches in rowid order; any other order has to read all of them first.
  return database
    .select({ ...ARTICLE_LIST_COLUMNS, snippetParts })
    .from(articleSearch)
    .innerJoin(articles, eq(articles.id, articleSearch.rowid))
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(and(sql`${articleSearch} match ${matchExpression}`, eq(articles.hidden, false)))
    .orderBy(desc(articleSearch.rowid))
    .limit(limit);
}
