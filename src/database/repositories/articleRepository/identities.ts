import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { articles, prunedArticles } from '../../schema';

export type ArticleIdentity = Pick<Article, 'guid' | 'url' | 'title'>;

type IdentityTable = typeof articles | typeof prunedArticles;

/** Matches the rows that have the guid or the URL of one of `items`. */
function isListed(table: IdentityTable, items: ArticleIdentity[]): SQL {
  const guids = items.map(({ guid }) => guid);
  const urls = items.flatMap(({ url }) => url ?? []);
  return sql`(${isAnyOf(table.guid, guids)} or ${isAnyOf(sql`ifnull(${table.url}, '')`, urls)})`;
}

/** Lists the feed's stored and pruned articles that have the guid or the URL of one of `items`. */
export async function listKnownArticles(
  database: Database,
  feedId: number,
  items: ArticleIdentity[],
): Promise<ArticleIdentity[]> {
  const selectFrom = (table: IdentityTable): Promise<ArticleIdentity[]> =>
    database
      .select({ guid: table.guid, url: table.url, title: table.title })
      .from(table)
      .where(and(eq(table.feedId, feedId), isListed(table, items)));
  return [...(await selectFrom(articles)), ...(await selectFrom(prunedArticles))];
}

export function listPrunedArticles(database: Database, feedId: number): Promise<ArticleIdentity[]> {
  return database.select().from(prunedArticles).where(eq(prunedArticles.feedId, feedId));
}

/** Deletes the records of the feed's pruned articles that are not among `listedItems`. */
export async function releasePrunedArticles(
  database: Database,
  feedId: number,
  listedItems: ArticleIdentity[],
): Promise<void> {
  await database
    .delete(prunedArticles)
    .where(and(eq(prunedArticles.feedId, feedId), not(isListed(prunedArticles, listedItems))));
}
