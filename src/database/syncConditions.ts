import { eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { articles, feeds, outboxChanges } from './schema';

/** Matches the articles that are linked to an item of the account. */
export function isSyncedArticle(accountId: number): SQL {
  return sql`(${isNotNull(articles.remoteId)} and ${articles.feedId} in
    (select ${feeds.id} from ${feeds} where ${eq(feeds.accountId, accountId)}))`;
}

/** Matches the articles that have no unsent change of `field`. */
export function hasNoOutboxChange(field: 'read' | 'saved'): SQL {
  return sql`${articles.id} not in
    (select ${outboxChanges.articleId} from ${outboxChanges} where ${eq(outboxChanges.field, field)})`;
}
