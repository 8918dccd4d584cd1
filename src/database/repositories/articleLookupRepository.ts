import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import { articles } from '../schema';

/** Returns the id of an article at one of `urls` that no filter rule hides. */
export async function findArticleIdByUrl(
  database: Database,
  urls: string[],
): Promise<number | undefined> {
  const row = await database
    .select({ id: articles.id })
    .from(articles)
    .where(and(isAnyOf(articles.url, urls), eq(articles.hidden, false)))
    .get();
  return row?.id;
}

export async function listExistingArticleIds(database: Database, ids: number[]): Promise<number[]> {
  const rows = await database
    .select({ id: articles.id })
    .from(articles)
    .where(isAnyOf(articles.id, ids));
  return rows.map(({ id }) => id);
}
