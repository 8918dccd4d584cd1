import { and, eq } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import { articles, feeds } from '../schema';

export async function getUnreadCountsByFeedId(database: Database): Promise<Map<number, number>> {
  const unreadCount = database.$count(
    articles,
    and(eq(articles.feedId, feeds.id), eq(articles.read, false), eq(articles.hidden, false)),
  );
  const rows = await database.select({ feedId: feeds.id, unreadCount }).from(feeds);
  return new Map(rows.map((row) => [row.feedId, row.unreadCount]));
}
