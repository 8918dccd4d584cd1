import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import { isVisibleArticle } from '../../articleExpressions';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import { articles, feeds } from '../../schema';
import { articleSearch, removeTokenSeparators } from '../../searchIndex';
import { buildMatchExpression, selectMatchIds } from '../../searchQuery';
import { NEWEST_FIRST } from './filters';
import { ARTICLE_LIST_COLUMNS, type ArticleListItem } from './lists';
import { indexMissingExcerpts } from './searchMaintenance';

export type ArticleSearchResult = ArticleListItem & {
  /** A passage of the body, split so that the parts at odd indexes are the matches. */
  snippetParts: string[];
};

const MATCH_DELIMITER = '\u001f';
const SNIPPET_TOKEN_COUNT = 16;

function splitSnippet(snippet: string): string[] {
  return removeTokenSeparators(snippet).replace(/\s+/g, ' ').split(MATCH_DELIMITER);
}

/** Finds the articles whose title or body has every term of `query`, newest first. */
export async function searchArticles(
  database: Database,
  query: string,
  limit: number,
): Promise<ArticleSearchResult[]> {
  const matchExpression = buildMatchExpression(query);
  if (matchExpression === '') return [];
  // No refresh may have run since an upgrade or a restore.
  await indexMissingExcerpts(database);

  const { rowid } = articleSearch;
  const isMatch = sql`${articleSearch} match ${matchExpression}`;
  const matchIds = selectMatchIds(database, query);
  const pageRows = await database
    .select({ id: articles.id })
    .from(articles)
    .where(and(inArray(articles.id, matchIds), isVisibleArticle))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  const pageIds = pageRows.map(({ id }) => id);
  if (pageIds.length === 0) return [];

  const snippet = sql`snippet(${articleSearch}, 1, ${MATCH_DELIMITER}, ${MATCH_DELIMITER}, '…',
    ${SNIPPET_TOKEN_COUNT})`;
  // The unary plus makes FTS5 run the match once, instead of once for each id.
  const isOnPage = isAnyOf(sql`+${rowid}`, pageIds);
  // iOS binds every number as a REAL, and FTS5 skips rows only for an INTEGER bound.
  const isInPageRange = gte(rowid, sql`cast(${Math.min(...pageIds)} as integer)`);
  return database
    .select({ ...ARTICLE_LIST_COLUMNS, snippetParts: snippet.mapWith(splitSnippet) })
    .from(articleSearch)
    .innerJoin(articles, eq(articles.id, sql`+${rowid}`))
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(and(isMatch, isInPageRange, isOnPage))
    .orderBy(...NEWEST_FIRST);
}
