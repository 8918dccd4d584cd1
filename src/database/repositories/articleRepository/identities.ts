import { millisecondsInMinute } from 'date-fns/constants';
import { and, desc, eq, ne, not, or, sql } from 'drizzle-orm';
import { getHostAndPath, getUrlKey, normalizePageUrl } from '../../../utils/urlKeys';
import { cachePreparedQuery } from '../../cachePreparedQuery';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { articleContents, articles, feeds, prunedArticles } from '../../schema';

type PrunedArticle = Pick<Article, 'guid' | 'url' | 'title'>;
type ListedItem = PrunedArticle & Pick<Article, 'publishedAt'>;

export type KnownArticle = ListedItem & { id: number; html: string };

const prepareKnownArticlesQuery = cachePreparedQuery((database) => {
  const { id, guid, url, title, publishedAt } = articles;
  const minute = sql`cast(${publishedAt} / ${millisecondsInMinute} as integer)`;
  const hasCommonField = or(
    isAnyOf(guid, sql.placeholder('guids')),
    isAnyOf(url, sql.placeholder('urls')),
    isAnyOf(title, sql.placeholder('titles')),
    isAnyOf(minute, sql.placeholder('minutes')),
  );
  return database
    .select({ id, guid, url, title, publishedAt, html: articleContents.excerptHtml })
    .from(articles)
    .innerJoin(articleContents, eq(articleContents.articleId, id))
    .where(and(eq(articles.feedId, sql.placeholder('feedId')), hasCommonField))
    .prepare();
});

/** Lists the feed's articles that have the guid, URL, title or minute of one of `items`. */
export function listKnownArticles(
  database: Database,
  feedId: number,
  items: ListedItem[],
): Promise<KnownArticle[]> {
  return prepareKnownArticlesQuery(database).all({
    feedId,
    guids: items.map((item) => item.guid),
    urls: items.flatMap((item) => item.url ?? []),
    titles: items.map((item) => item.title),
    minutes: items.map((item) => Math.trunc(item.publishedAt.getTime() / millisecondsInMinute)),
  });
}

/**
 * Returns the id of the newest article, other than `excludedId`, at any variant of `url`, or else
 * of `url` without its fragment.
 */
export async function findArticleIdByUrl(
  database: Database,
  url: string,
  excludedId = 0,
): Promise<number | undefined> {
  const candidates = await database
    .select({ id: articles.id, url: sql<string>`${articles.url}` })
    .from(articles)
    .where(and(sql`instr(${articles.url}, ${getHostAndPath(url)})`, ne(articles.id, excludedId)))
    .orderBy(desc(articles.id));
  const findByKey = (key: string): number | undefined =>
    candidates.find((candidate) => getUrlKey(candidate.url) === key)?.id;
  return findByKey(getUrlKey(url)) ?? findByKey(getUrlKey(normalizePageUrl(url)));
}

const prepareManualFeedQuery = cachePreparedQuery((database) =>
  database.select({ id: feeds.id }).from(feeds).where(eq(feeds.kind, 'manual')).prepare(),
);

/** Lists the manual articles whose URL has the host and path of one of `urls`. */
export async function listManualArticleLinks(
  database: Database,
  urls: string[],
): Promise<{ id: number; url: string }[]> {
  const manualFeed = await prepareManualFeedQuery(database).get();
  if (!manualFeed) return [];
  const substrings = JSON.stringify(urls.map(getHostAndPath));
  return database
    .select({ id: articles.id, url: sql<string>`${articles.url}` })
    .from(articles)
    .where(
      and(
        eq(articles.feedId, manualFeed.id),
        sql`exists (select 1 from json_each(${substrings}) where instr(${articles.url}, value))`,
      ),
    );
}

export function listPrunedArticles(database: Database, feedId: number): Promise<PrunedArticle[]> {
  return database.select().from(prunedArticles).where(eq(prunedArticles.feedId, feedId));
}

/** Deletes the records of the feed's pruned articles, except those with one of `keptGuids`. */
export async function releasePrunedArticles(
  database: Database,
  feedId: number,
  keptGuids: string[],
): Promise<void> {
  await database
    .delete(prunedArticles)
    .where(and(eq(prunedArticles.feedId, feedId), not(isAnyOf(prunedArticles.guid, keptGuids))));
}
