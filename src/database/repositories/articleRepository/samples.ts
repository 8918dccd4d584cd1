import { desc, eq, inArray, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../cachePreparedQuery';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { articleContents, articles } from '../../schema';

interface SampleLimits {
  articleCount: number;
  htmlLength: number;
}

/** The two ends of an article's text. In a short article they overlap. */
export interface ArticleSample {
  title: string;
  openingHtml: string;
  closingHtml: string;
}

const prepareSamplesQuery = cachePreparedQuery((database) => {
  const nearestIds = database
    .select({ id: articles.id })
    .from(articles)
    .where(eq(articles.feedId, sql.placeholder('feedId')))
    .orderBy(
      sql`(${articles.extractState} = 'ok') != (${sql.placeholder('extractState')} = 'ok')`,
      sql`abs(${articles.id} - ${sql.placeholder('id')})`,
    )
    .limit(sql.placeholder('articleCount'));
  const html = sql`coalesce(${articleContents.fullHtml}, ${articleContents.excerptHtml})`;
  const htmlLength = sql.placeholder('htmlLength');
  return database
    .select({
      title: articles.title,
      openingHtml: sql<string>`substr(${html}, 1, ${htmlLength})`,
      closingHtml: sql<string>`substr(${html}, -${htmlLength})`,
    })
    .from(articles)
    .innerJoin(articleContents, eq(articleContents.articleId, articles.id))
    .where(inArray(articles.id, nearestIds))
    .prepare();
});

/**
 * Samples `article` and the others of its feed that arrived nearest to it. Those whose text has the
 * same origin, the page or the feed, come first, because each origin has its own boilerplate.
 */
export function listArticleSamples(
  database: Database,
  { id, feedId, extractState }: Pick<Article, 'id' | 'feedId' | 'extractState'>,
  limits: SampleLimits,
): Promise<ArticleSample[]> {
  return prepareSamplesQuery(database).all({ id, feedId, extractState, ...limits });
}

const prepareLatestItemsQuery = cachePreparedQuery((database) => {
  const latestIds = database
    .select({ id: articles.id })
    .from(articles)
    .where(eq(articles.feedId, sql.placeholder('feedId')))
    .orderBy(desc(articles.id))
    .limit(sql.placeholder('limit'));
  return database
    .select({
      id: articles.id,
      title: articles.title,
      url: articles.url,
      content: { excerptHtml: articleContents.excerptHtml },
    })
    .from(articles)
    .innerJoin(articleContents, eq(articleContents.articleId, articles.id))
    .where(inArray(articles.id, latestIds))
    .orderBy(desc(articles.id))
    .prepare();
});

/** Lists the items that most recently arrived in a feed, newest first, as the feed has them. */
export function listLatestFeedItems(
  database: Database,
  feedId: number,
  limit: number,
): Promise<(Pick<Article, 'id' | 'title' | 'url'> & { content: { excerptHtml: string } })[]> {
  return prepareLatestItemsQuery(database).all({ feedId, limit });
}
